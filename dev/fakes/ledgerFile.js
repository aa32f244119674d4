// The ledger in op-sqlite's web build: persistent, unencrypted, and open in one tab at a time.
import { openAsync } from '@op-engineering/op-sqlite';

const EXISTS_KEY = 'ledgerExists';

export function createFakeLedgerFile() {
    const ledgerFile = {
        modes: ['working', 'diskFull', 'readError'],
        mode: 'working',

        checkExists: async () => localStorage.getItem(EXISTS_KEY) !== null,

        async openDriver() {
            const database = await openAsync({ name: 'kalfa.db' });
            localStorage.setItem(EXISTS_KEY, 'true');
            return {
                async execute(sql, parameters) {
                    if (ledgerFile.mode === 'diskFull' && sql === 'COMMIT') {
                        throw new Error('database or disk is full');
                    }
                    if (ledgerFile.mode === 'readError' && sql.startsWith('SELECT')) {
                        throw new Error('disk I/O error');
                    }
                    return (
                        await database.execute(sql, parameters.length > 0 ? parameters : undefined)
                    ).rows;
                },
                close: () => database.closeAsync(),
            };
        },
    };
    return ledgerFile;
}
