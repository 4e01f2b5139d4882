const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/**
 * Runs `main(addCleanup)` until it ends, fails or a signal arrives. Then it runs the cleanup
 * functions in reverse order and exits.
 */
export async function runScript(main) {
  const cleanups = [];
  const signalReceived = new Promise((resolve) => {
    STOP_SIGNALS.forEach((signal) => process.on(signal, resolve));
  });
  try {
    await Promise.race([main((cleanup) => cleanups.unshift(cleanup)), signalReceived]);
  } catch (error) {
    console.error(`\n${error.stack}\n`);
    process.exitCode = 1;
  }
  for (const cleanup of cleanups) await cleanup();
  process.exit();
}
