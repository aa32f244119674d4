// Writes a ledger and a backup of the current format version to test/fixtures/. Run it once for
// each new version: it refuses to overwrite a version's files.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { FORMAT_VERSION } from '../src/database/migrations';
import { createServiceContext, createServices } from '../src/services';
import { FIXTURE_KEY, FIXTURE_PASSPHRASE, getFixturePaths } from '../test/fixtures';
import { createFullPayrollRun } from '../test/support/createFullPayrollRun';
import { createNodeAdapters } from '../test/support/createNodeAdapters';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };

async function addAttendance(services, siteId, projectId, [dailyWorker, hourlyWorker]) {
    const saveEntry = (worker, date, values, dayLog) =>
        services.attendance.saveDailyAttendance({
            siteId,
            date,
            entries: [{ workerId: worker.id, ...values }],
            dayLog,
        });
    await saveEntry(dailyWorker, '2027-03-01', { status: 'full', projectId });
    await saveEntry(dailyWorker, '2027-03-02', { status: 'overtime', overtimeHours: 2 });
    await saveEntry(
        dailyWorker,
        '2027-03-03',
        { status: 'half' },
        { isWeatherStoppage: true, note: 'Sağanak' },
    );
    await services.payTerms.updatePayTerms(dailyWorker.id, {
        rateMinorUnits: 120_000,
        effectiveFrom: '2027-04-01',
    });
    await saveEntry(dailyWorker, '2027-04-01', { status: 'full' });
    await saveEntry(hourlyWorker, '2027-04-01', { status: 'full', hours: 7.5 });
}

async function addCashTransactions(services, siteId, workerId) {
    const add = (type, amountMinorUnits, values) =>
        services.cash.addCashTransaction({ type, amountMinorUnits, date: '2027-03-10', ...values });
    await add('income', 5_000_000, { siteId, method: 'bank' });
    await add('transfer', 1_000_000, { method: 'bank' });
    await add('advance', 100_000, { workerId });
    const expense = await add('expense', 120_000, { siteId, category: '@materials' });
    await services.cash.updateCashTransaction(expense.id, { amountMinorUnits: 125_050 });
}

/** Puts at least one row into every table. */
async function addRecords(services) {
    const startDate = MARCH.from;
    const site = await services.sites.createSite({
        name: 'Çamlık',
        startDate,
        location: { latitude: 41, longitude: 29 },
    });
    const project = await services.projects.createProject(site.id, { name: 'A Blok' });
    const assignment = { startDate, defaultSiteId: site.id };
    const workers = await services.workers.createWorkers([
        { ...assignment, name: 'Ali', rateMinorUnits: 100_000, openingAmountMinorUnits: 50_000 },
        { ...assignment, name: 'Şükrü', payBasis: 'hourly', rateMinorUnits: 15_000 },
    ]);
    const workerId = workers[0].id;
    await addAttendance(services, site.id, project.id, workers);
    await addCashTransactions(services, site.id, workerId);
    await services.adjustments.addAdjustment({
        workerId,
        siteId: site.id,
        type: 'bonus',
        amountMinorUnits: 25_000,
        date: '2027-03-20',
        reason: 'Çatı',
    });
    await services.payroll.savePayrollRun(
        await createFullPayrollRun(services, MARCH, '2027-04-05'),
    );
    await services.reminders.createReminder({
        title: 'Maaş',
        type: 'payment',
        fireAt: '2027-05-05T09:00',
        repeat: 'monthly',
    });
    await services.settings.updateSettings({ locale: 'tr', defaultOvertimeMultiplier: 2 });
}

async function writeFormatFixture() {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'kalfa-fixture-'));
    const adapters = createNodeAdapters({ directory });
    await adapters.keyStore.setKey(FIXTURE_KEY);
    const context = createServiceContext(adapters);
    const services = createServices(context);
    await services.ledger.openLedger();
    await addRecords(services);
    const backup = await services.backup.createBackup({ passphrase: FIXTURE_PASSPHRASE });
    await context.database.close();

    const { ledgerPath, backupPath } = getFixturePaths(FORMAT_VERSION);
    fs.copyFileSync(adapters.ledgerFile.filePath, ledgerPath, fs.constants.COPYFILE_EXCL);
    fs.copyFileSync(backup.path, backupPath, fs.constants.COPYFILE_EXCL);
    fs.rmSync(directory, { recursive: true });
}

writeFormatFixture();
