// `npm run check:bundles`: exports the release for both phones and checks its content and size.
import { statSync } from 'node:fs';
import path from 'node:path';
import { readJsonFile } from '../harness/jsonFile.mjs';
import { runExpo } from '../harness/preview.mjs';
import { runScript } from '../harness/script.mjs';
import { LOCAL_DIRECTORY } from '../harness/settings.mjs';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|bench)\/|^\/?src\/.*\.test\.jsx?$/;
// The Hermes compiler has no build for Linux on Arm.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

/** Exports into `.local/bundles/<name>`, and returns the `platform` and `bundlePath` of each phone. */
async function exportBundles(name, flags = []) {
  const outputDirectory = path.join(LOCAL_DIRECTORY, 'bundles', name);
  await runExpo(
    '.',
    [
      'export',
      ...PLATFORMS.map((platform) => `--platform=${platform}`),
      `--output-dir=${outputDirectory}`,
      ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
      ...flags,
    ],
    { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  );
  const { fileMetadata } = readJsonFile(path.join(outputDirectory, 'metadata.json'));
  return PLATFORMS.map((platform) => ({
    platform,
    bundlePath: path.join(outputDirectory, fileMetadata[platform].bundle),
  }));
}

function checkSources({ platform, bundlePath }) {
  const { sources } = readJsonFile(`${bundlePath}.map`);
  // Proves that the source paths have the form that FORBIDDEN_SOURCE_PATTERN expects.
  if (!sources.some((source) => /^\/?src\/App\./.test(source))) {
    throw new Error(`The ${platform} source map does not list src/App`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

function checkSize({ platform, bundlePath }) {
  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes, over ${MAX_BUNDLE_BYTES}`);
  }
  console.log(`${platform}: ${size} bytes`);
}

await runScript(async () => {
  // A source map takes the debug data out of the bytecode, and a default iOS build makes none.
  const plainBundles = await exportBundles('plain');
  const mappedBundles = await exportBundles('mapped', ['--source-maps']);
  mappedBundles.forEach(checkSources);
  plainBundles.forEach(checkSize);
});
