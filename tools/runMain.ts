/** Runs a command-line program. On an error, prints its message and exits with status 1. */
export async function runMain(main: () => void | Promise<void>): Promise<void> {
    try {
        await main();
    } catch (error) {
        console.error((error as Error).message);
        // Exiting also closes the IPC channels, which stops any worker processes.
        process.exit(1);
    }
}
