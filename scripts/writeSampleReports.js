// Writes every report, in both formats and languages, to artifacts/reports/<data set>/<locale>/.
// A PDF is the app's HTML printed by Chromium. Fails if a page's content outgrows its page.
//
// Usage: npm run reports:sample -- [--data sample,extreme,sixtyWorkers] [--locale tr,en]
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DATA_SETS } from '../dev/sampleData';
import { MAX_NOTE_LENGTH } from '../src/domain/constants';
import { ALL_DATES, getMonthPeriod, listDates } from '../src/domain/dates';
import { REPORT_FORMATS, REPORT_TYPES } from '../src/domain/schemas/report';
import { createServiceContext, createServices } from '../src/services';
import { findPrintProblems } from '../test/e2e/support/findPrintProblems';
import { launchChromium } from '../test/e2e/support/launchChromium';
import { createNodeAdapters } from '../test/support/createNodeAdapters';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../artifacts/reports');
const MARCH = getMonthPeriod('2027-03');
const LARGE_CREW_SIZE = 60;

/** 60 workers at one site, on every day of a 31-day month. */
async function addLargeCrew(services) {
    const site = await services.sites.createSite({ name: 'Ataşehir Kule', startDate: MARCH.from });
    const names = ['Ali Yıldız', 'Şükrü Işık', 'Muhammed Emin Karaosmanoğlu', 'محمد الحلبي'];
    const workers = await services.workers.createWorkers(
        Array.from({ length: LARGE_CREW_SIZE }, (_, index) => ({
            name: `${names[index % names.length]} ${index + 1}`,
            rateMinorUnits: 150_000 + index * 2550,
            defaultSiteId: site.id,
            startDate: MARCH.from,
        })),
    );
    const exceptions = [
        { status: 'half' },
        { status: 'absent' },
        { status: 'leave' },
        { status: 'overtime', overtimeHours: 2 },
        { status: 'overtime', overtimeHours: 2.5 },
    ];
    for (const [dayIndex, date] of listDates(MARCH).entries()) {
        const entries = workers.map(({ id }, index) => ({
            workerId: id,
            ...(exceptions[(index * 7 + dayIndex * 11) % 37] ?? { status: 'full' }),
        }));
        const dayLog = { isWeatherStoppage: dayIndex === 17 };
        await services.attendance.saveDailyAttendance({ siteId: site.id, date, entries, dayLog });
    }
}

async function addLongNotes(services) {
    const sentence = 'Çimento, demir ve kalıp tahtası <b>peşin</b> alındı; irsaliye no 2027/1184. ';
    for (const length of [60, 160, MAX_NOTE_LENGTH]) {
        await services.cash.addCashTransaction({
            type: 'expense',
            date: MARCH.to,
            amountMinorUnits: 99_999_999_999,
            note: ''.padEnd(length, sentence),
        });
    }
}

const LEDGERS = {
    sample: { fill: DATA_SETS.sample, types: REPORT_TYPES },
    extreme: {
        fill: (services, context) =>
            DATA_SETS.extreme(services, context).then(() => addLongNotes(services)),
        types: REPORT_TYPES,
    },
    sixtyWorkers: { fill: addLargeCrew, types: ['attendanceTable', 'payrollSheet'] },
};

function createChromiumRenderer(page, problems) {
    return {
        async writePdf(filePath, { html }) {
            await page.setContent(html);
            const pageProblems = await page.evaluate(findPrintProblems);
            problems.push(...pageProblems.map((text) => `${path.basename(filePath)}: ${text}`));
            await page.pdf({ path: filePath, preferCSSPageSize: true });
        },
    };
}

async function writeReports(services, types, outputDirectory) {
    const workers = await services.workers.searchWorkers();
    const worker = workers.find(({ name }) => name.startsWith('Cem Öztürk'));
    fs.rmSync(outputDirectory, { recursive: true, force: true });
    fs.mkdirSync(outputDirectory, { recursive: true });
    for (const type of types) {
        const period = type === 'fullData' || type === 'siteCost' ? ALL_DATES : MARCH;
        const workerId = type === 'workerStatement' ? worker.id : null;
        for (const format of REPORT_FORMATS) {
            const { paths } = await services.reports.exportReport({
                type,
                format,
                period,
                workerId,
            });
            for (const filePath of paths) {
                fs.copyFileSync(filePath, path.join(outputDirectory, path.basename(filePath)));
            }
        }
    }
}

async function writeLedgerReports(ledgerName, locales, pdfRenderer) {
    const { fill, types } = LEDGERS[ledgerName];
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'kalfa-'));
    const context = createServiceContext({ ...createNodeAdapters({ directory }), pdfRenderer });
    const services = createServices(context);
    await services.ledger.openLedger();
    await fill(services, context);
    for (const locale of locales) {
        await services.settings.updateSettings({ locale });
        await writeReports(services, types, path.join(OUTPUT_DIRECTORY, ledgerName, locale));
    }
    await context.database.close();
    fs.rmSync(directory, { recursive: true });
}

async function writeSampleReports() {
    const { values } = parseArgs({
        options: {
            data: { type: 'string', default: Object.keys(LEDGERS).join() },
            locale: { type: 'string', default: 'tr,en' },
        },
    });
    const problems = [];
    const browser = await launchChromium();
    const pdfRenderer = createChromiumRenderer(await browser.newPage(), problems);
    for (const ledgerName of values.data.split(',')) {
        await writeLedgerReports(ledgerName, values.locale.split(','), pdfRenderer);
    }
    await browser.close();
    problems.forEach((problem) => console.error(problem));
    console.log(`${problems.length} problems: ${OUTPUT_DIRECTORY}`);
    process.exitCode = problems.length > 0 ? 1 : 0;
}

writeSampleReports();
