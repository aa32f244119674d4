// The only access to SQLite. A driver is `{ execute(sql, parameters) → rows, close() }`.
//
// One mutex covers reads too: on a shared connection, a plain read would see another caller's
// uncommitted rows. Callbacks must use their `connection`; calling `database` again deadlocks.
import { Mutex } from 'async-mutex';

import { LedgerError } from '../domain/errors';

function createConnection(driver) {
    return {
        execute: (sql, parameters = []) => driver.execute(sql, parameters),
        getFirstRow: async (sql, parameters = []) =>
            (await driver.execute(sql, parameters))[0] ?? null,
    };
}

/** Commits if `callback` resolves, and rolls back if it or the commit fails. */
export async function runTransaction(connection, callback) {
    await connection.execute('BEGIN IMMEDIATE');
    try {
        const result = await callback(connection);
        await connection.execute('COMMIT');
        return result;
    } catch (error) {
        // After SQLITE_FULL or SQLITE_IOERR, SQLite has rolled back already and ROLLBACK fails.
        await connection.execute('ROLLBACK').catch((rollbackError) => {
            error.rollbackError = rollbackError;
        });
        throw error;
    }
}

/** Gives `callback` a connection outside the mutex, and then closes `driver`. */
export async function runWithDriver(driver, callback) {
    try {
        return await callback(createConnection(driver));
    } finally {
        await driver.close();
    }
}

export function createDatabase() {
    const mutex = new Mutex();
    const commitListeners = new Set();
    let openDriver = null;

    /** Gives `callback` exclusive use of the connection, so that its reads are consistent. */
    function runExclusive(callback) {
        return mutex.runExclusive(() => {
            if (!openDriver) {
                throw new LedgerError('LEDGER_CLOSED', 'the database has no open driver');
            }
            return callback(createConnection(openDriver));
        });
    }

    function notifyCommitListeners() {
        commitListeners.forEach((listener) => listener());
    }

    async function openIfClosed(createDriver, prepareConnection) {
        if (openDriver) {
            return;
        }
        const driver = await createDriver();
        try {
            await prepareConnection(createConnection(driver));
        } catch (error) {
            await driver.close();
            throw error;
        }
        openDriver = driver;
    }

    async function closeIfOpen() {
        await openDriver?.close();
        openDriver = null;
    }

    return {
        runExclusive,
        notifyCommitListeners,

        isOpen: () => openDriver !== null,

        /** Opens a driver and prepares it, unless one is open. A failure leaves none open. */
        open: (createDriver, prepareConnection) =>
            mutex.runExclusive(() => openIfClosed(createDriver, prepareConnection)),

        close: () => mutex.runExclusive(closeIfOpen),

        /** Closes and opens as one step, so that `createDriver` can delete or replace the file. */
        reopen: (createDriver, prepareConnection) =>
            mutex.runExclusive(async () => {
                await closeIfOpen();
                await openIfClosed(createDriver, prepareConnection);
            }),

        async runInTransaction(callback) {
            const result = await runExclusive((connection) => runTransaction(connection, callback));
            notifyCommitListeners();
            return result;
        },

        /** Calls `listener` after each commit. Returns the function that unsubscribes. */
        subscribeToCommits(listener) {
            commitListeners.add(listener);
            return () => commitListeners.delete(listener);
        },
    };
}
