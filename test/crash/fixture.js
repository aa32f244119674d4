// The ledger that every trial starts from, and the states that each workload must pass through.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { dumpTables } from '../support/createLedger';
import { FILLED_DAY_COUNT, FIRST_DATE, launchLedger, saveDay, WORKLOADS } from './workloads';

const WORKER_COUNT = 60;
const PASSPHRASE = 'crash test passphrase';

async function createInspectedBackup({ context, services }, stagedPath, currency) {
    await services.settings.updateSettings({ currency });
    const backup = await services.backup.createBackup({ passphrase: PASSPHRASE });
    const inspection = await services.restore.inspectBackup({ ...backup, passphrase: PASSPHRASE });
    fs.renameSync(context.ledgerFile.getPath(inspection.stagedLedger.fileName), stagedPath);
    return { inspection, stagedPath };
}

/** The two backups and the ledger all differ, in their records and in their settings. */
export async function createFixture(rootDirectory) {
    const templateDirectory = fs.mkdtempSync(path.join(rootDirectory, 'template-'));
    const ledger = await launchLedger(templateDirectory, 'fixture');
    const { context, services } = ledger;
    const site = await services.sites.createSite({ name: 'Çamlık', startDate: FIRST_DATE });
    const workers = await services.workers.createWorkers(
        Array.from({ length: WORKER_COUNT }, (_, index) => ({
            name: `Worker ${index}`,
            rateMinorUnits: 100_000 + index,
            defaultSiteId: site.id,
            startDate: FIRST_DATE,
        })),
    );
    const crew = { siteId: site.id, workerIds: workers.map((worker) => worker.id) };
    const currencyByDayIndex = { 20: 'EUR', 30: 'USD' };
    const backups = [];
    for (let dayIndex = 0; dayIndex < FILLED_DAY_COUNT; dayIndex += 1) {
        await saveDay(services, crew, dayIndex, 0);
        const currency = currencyByDayIndex[dayIndex];
        if (currency) {
            const stagedPath = path.join(rootDirectory, `${currency}.db`);
            backups.push(await createInspectedBackup(ledger, stagedPath, currency));
        }
    }
    await services.settings.updateSettings({ currency: 'TRY' });
    await context.fileStore.removeExports();
    await context.database.close();
    return { ...crew, backups, rootDirectory, templateDirectory };
}

export function copyTemplate({ rootDirectory, templateDirectory }) {
    const directory = fs.mkdtempSync(path.join(rootDirectory, 'trial-'));
    fs.cpSync(templateDirectory, directory, { recursive: true });
    return directory;
}

/** Covers every row, the schema with its triggers, and the settings. */
export async function hashState(context) {
    const schema = await context.database.runExclusive((connection) =>
        connection.execute('SELECT sql FROM sqlite_schema ORDER BY name'),
    );
    const state = [await dumpTables(context), schema, context.settingsStore.getState().settings];
    return createHash('sha256').update(JSON.stringify(state)).digest('hex');
}

/** Returns the hash of the state after 0, 1, 2, … steps. */
export async function listExpectedHashes(fixture, workloadName) {
    const { stepCount, runStep } = WORKLOADS[workloadName];
    const ledger = await launchLedger(copyTemplate(fixture));
    const hashes = [await hashState(ledger.context)];
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
        await runStep(ledger, fixture, stepIndex);
        hashes.push(await hashState(ledger.context));
    }
    await ledger.context.database.close();
    return hashes;
}
