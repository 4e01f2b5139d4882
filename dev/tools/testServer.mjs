// `npm run test:server`: `cargo test` with the DATABASE_URL of `.env`. Arguments go to Cargo.
import { execa } from 'execa';
import { checkPostgres } from '../harness/database.mjs';
import { runScript } from '../harness/script.mjs';
import { MANIFEST_PATH } from '../harness/server.mjs';
import { POSTGRES_URL } from '../harness/settings.mjs';

await runScript(async () => {
  await checkPostgres();
  const cargoArguments = ['test', '--locked', '--manifest-path', MANIFEST_PATH];
  await execa('cargo', [...cargoArguments, ...process.argv.slice(2)], {
    env: { DATABASE_URL: POSTGRES_URL },
    stdio: 'inherit',
  });
});
