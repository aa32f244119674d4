// What to release after the current test, newest first.

const cleanups = [];

export function addCleanup(cleanup) {
    cleanups.unshift(cleanup);
}

export async function runCleanups() {
    for (const cleanup of cleanups.splice(0)) {
        await cleanup();
    }
}
