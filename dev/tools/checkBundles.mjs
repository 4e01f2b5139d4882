// `npm run check:bundles`: exports the release for both phones and checks its content and size.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from '../harness/preview.mjs';
import { runScript } from '../harness/script.mjs';
import { LOCAL_DIRECTORY } from '../harness/settings.mjs';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|bench)\/|^\/?src\/.*\.test\.jsx?$/;
const OUTPUT_DIRECTORY = path.join(LOCAL_DIRECTORY, 'bundles');

const readOutputJson = (name) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, name)));

function checkBundle(platform, bundleName) {
  const { sources } = readOutputJson(`${bundleName}.map`);
  // Proves that the source paths have the form that FORBIDDEN_SOURCE_PATTERN expects.
  if (!sources.some((source) => /^\/?src\/App\./.test(source))) {
    throw new Error(`The ${platform} source map does not list src/App`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundleName));
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes, over ${MAX_BUNDLE_BYTES}`);
  }
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/`);
}

await runScript(async () => {
  // The Hermes compiler has no build for Linux on Arm.
  const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
  await runExpo(
    '.',
    [
      'export',
      ...PLATFORMS.map((platform) => `--platform=${platform}`),
      '--source-maps',
      `--output-dir=${OUTPUT_DIRECTORY}`,
      ...(canCompileBytecode ? [] : ['--no-bytecode']),
    ],
    { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  );
  const { fileMetadata } = readOutputJson('metadata.json');
  PLATFORMS.forEach((platform) => checkBundle(platform, fileMetadata[platform].bundle));
});
