import fs from 'node:fs';

import { createBackedUpLedger, PASSPHRASE } from '../../test/support/backups';
import { readBackupFile } from './backupFile';
import { runWithDriver } from './createDatabase';
import { MIGRATIONS } from './migrations';

it('passes the records of an older format version through the later migrations', async () => {
    const { adapters, backupPath } = await createBackedUpLedger();
    const nextMigration = [
        'ALTER TABLE workers RENAME phone TO phoneNumber',
        "ALTER TABLE workers ADD nickname TEXT NOT NULL DEFAULT ''",
        'UPDATE workers SET nickname = substr(name, 1, 5)',
    ];
    const file = {
        path: backupPath,
        passphrase: PASSPHRASE,
        byteCount: fs.statSync(backupPath).size,
    };
    const driver = await adapters.ledgerFile.openDriver(
        adapters.idGenerator.generateKey(),
        'next.db',
    );

    const workers = await runWithDriver(driver, async (connection) => {
        await readBackupFile(connection, file, [...MIGRATIONS, nextMigration]);
        return connection.execute('SELECT phoneNumber, nickname FROM workers');
    });

    expect(workers).toEqual([{ phoneNumber: null, nickname: 'Şükrü' }]);
});
