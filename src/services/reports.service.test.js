import fs from 'node:fs';
import path from 'node:path';

import {
    addCash,
    createLedger,
    createLedgerWithWorker,
    MARCH,
    saveEntry,
} from '../../test/support/createLedger';
import { insertExpenses } from '../../test/support/insertExpenses';
import { exportHtml, exportTables, readTables, readWorkbook } from '../../test/support/readExports';
import { getMonthPeriod } from '../domain/dates';
import { REPORT_TYPES } from '../domain/schemas/report';

const CASH_BOOK = { type: 'cashBook', period: MARCH };
// The unfiltered cash book starts with two rows of balances.
const BALANCE_ROW_COUNT = 2;

async function createLedgerWithRows(rowCount) {
    const ledger = await createLedger();
    await insertExpenses(ledger.context, rowCount - BALANCE_ROW_COUNT);
    return ledger;
}

async function createWorkedLedger(workerValues) {
    const ledger = await createLedgerWithWorker(workerValues);
    const { services, site, worker } = ledger;
    await saveEntry(services, worker, '2027-03-04');
    await addCash(services, 'advance', 10_000, {
        workerId: worker.id,
        siteId: site.id,
        date: '2027-03-05',
    });
    return ledger;
}

function listFileNames(paths) {
    return paths.map((filePath) => path.basename(filePath));
}

describe("users' text", () => {
    const NAMES = ['=1+1', '<b>Ali</b>', 'Şükrü Işık', 'محمد', '₺', 'A & "B"', '_x0041_'];

    it.each(NAMES)('keeps the name %s as text in a workbook', async (name) => {
        const { services } = await createWorkedLedger({ name });

        const tables = await exportTables(services, { type: 'attendanceTable', period: MARCH });

        expect(tables['March 2027'].rows[0].Name).toBe(name);
    });

    it.each(REPORT_TYPES)('keeps every script intact and escapes markup in %s', async (type) => {
        const name = '<b>Şükrü Işık</b> محمد ₺ =1+1';
        const { services, site, worker } = await createWorkedLedger({ name });
        await services.sites.updateSite(site.id, { name });
        const request = { type, period: MARCH, workerId: worker.id };

        const html = await exportHtml(services, request);
        const tables = await exportTables(services, request);

        expect(html).toContain('&lt;b&gt;Şükrü Işık&lt;/b&gt; محمد ₺ =1+1');
        expect(html).not.toContain('<b>');
        expect(JSON.stringify(tables)).toContain(name);
    });

    it('leaves path characters out of a file name', async () => {
        const { services, worker } = await createWorkedLedger({ name: '../Şükrü: "Usta"?' });

        const { paths } = await services.reports.exportReport({
            type: 'workerStatement',
            period: MARCH,
            workerId: worker.id,
        });

        expect(listFileNames(paths)).toEqual(['Worker statement - .. Şükrü Usta - March 2027.pdf']);
    });

    it('keeps a file name within 255 bytes', async () => {
        const { services, worker } = await createWorkedLedger({ name: '工'.repeat(80) });

        const { paths } = await services.reports.exportReport({
            type: 'workerStatement',
            period: MARCH,
            workerId: worker.id,
        });

        expect(Buffer.byteLength(path.basename(paths[0]))).toBeLessThanOrEqual(255);
    });
});

describe('workbook cells', () => {
    it('writes hours 8, 8 and 10.5 as numbers that sum to 26.5', async () => {
        const { services, worker } = await createLedgerWithWorker({ payBasis: 'hourly' });
        for (const [index, hours] of [8, 8, 10.5].entries()) {
            await saveEntry(services, worker, `2027-03-0${index + 1}`, { hours });
        }

        const { Attendance } = await exportTables(services, {
            type: 'workerStatement',
            period: MARCH,
            workerId: worker.id,
        });

        expect(Attendance.rows.map((row) => row.Hours)).toEqual([8, 8, 10.5]);
        expect(Attendance.totals[0].Hours).toBe(26.5);
    });

    it('writes a date as that calendar day, whatever the time zone', async () => {
        const { services } = await createWorkedLedger();

        const { Transactions } = await exportTables(services, CASH_BOOK);

        expect(Transactions.rows[0].Date).toEqual(new Date('2027-03-05T00:00Z'));
    });

    it('gives an amount its currency format and a column wide enough for it', async () => {
        const { services } = await createLedger();
        await addCash(services, 'income', 99_999_999_999, { date: '2027-03-05' });

        const { paths } = await services.reports.exportReport({ ...CASH_BOOK, format: 'xlsx' });

        const sheet = (await readWorkbook(paths[0])).getWorksheet('Transactions');
        expect(sheet.getCell('G7')).toMatchObject({ value: 999_999_999.99, numFmt: '"₺"#,##0.00' });
        expect(sheet.getColumn('G').width).toBeGreaterThan('₺999,999,999.99'.length);
    });
});

describe('language', () => {
    it("writes the report and its file name in the app's language", async () => {
        const { services } = await createWorkedLedger();
        await services.settings.updateSettings({ locale: 'tr' });

        const { paths } = await services.reports.exportReport({
            type: 'attendanceTable',
            period: MARCH,
        });

        expect(listFileNames(paths)).toEqual(['Puantaj cetveli - Mart 2027.pdf']);
        expect(fs.readFileSync(paths[0], 'utf8')).toMatch(
            /Aylık Puantaj Cetveli.*₺1\.000,00.*Düzenleyen.*Kontrol Eden.*Onaylayan.*Sayfa 1 \/ 1/s,
        );
    });
});

describe('nothing to export', () => {
    it.each(REPORT_TYPES.filter((type) => type !== 'fullData'))(
        'refuses %s for a period before any record',
        async (type) => {
            const { adapters, services, worker } = await createWorkedLedger();
            const request = { type, period: getMonthPeriod('2027-01'), workerId: worker.id };

            await expect(services.reports.exportReport(request)).rejects.toMatchObject({
                code: 'NOTHING_TO_EXPORT',
            });
            expect(adapters.shareSheet.sharedItems).toEqual([]);
        },
    );

    it.each(REPORT_TYPES.filter((type) => type !== 'fullData'))(
        'plans no rows of %s for a future period',
        async (type) => {
            const { services, worker } = await createWorkedLedger();
            const request = { type, period: getMonthPeriod('2027-06'), workerId: worker.id };

            expect(await services.reports.planExport(request)).toEqual({
                rowCount: 0,
                fileCount: 0,
            });
        },
    );

    it('plans no rows of full data for an empty ledger', async () => {
        const { services } = await createLedger();

        const plan = await services.reports.planExport({ type: 'fullData', period: MARCH });

        expect(plan.rowCount).toBe(0);
    });

    it('refuses a statement without a worker', async () => {
        const { services } = await createLedger();

        await expect(
            services.reports.exportReport({ type: 'workerStatement', period: MARCH }),
        ).rejects.toMatchObject({ code: 'WORKER_REQUIRED' });
    });
});

describe('splitting', () => {
    it.each([
        ['pdf', 2500, 1],
        ['pdf', 2501, 2],
        ['xlsx', 20_000, 1],
        ['xlsx', 20_001, 3],
    ])('plans %s with %d rows as %d files', async (format, rowCount, fileCount) => {
        const { services } = await createLedgerWithRows(rowCount);

        expect(await services.reports.planExport({ ...CASH_BOOK, format })).toEqual({
            rowCount,
            fileCount,
        });
    });

    it('shares the numbered files together', async () => {
        const { adapters, services } = await createLedgerWithRows(2501);

        await services.reports.exportReport(CASH_BOOK);

        expect(adapters.shareSheet.sharedItems.map(({ paths }) => listFileNames(paths))).toEqual([
            ['Cash book - March 2027 - Part 1.pdf', 'Cash book - March 2027 - Part 2.pdf'],
        ]);
    });

    it('writes every row once over the workbooks, and the total in the last', async () => {
        const { services } = await createLedgerWithRows(20_003);

        const { paths } = await services.reports.exportReport({ ...CASH_BOOK, format: 'xlsx' });

        const parts = (await Promise.all(paths.map(readTables))).map(
            (tables) => tables.Transactions,
        );
        const notes = parts.flatMap((part) => part.rows.map((row) => row.Note));
        expect([notes.length, new Set(notes).size]).toEqual([20_001, 20_001]);
        expect(parts.map((part) => part.totals[0]?.Out)).toEqual([undefined, undefined, 20_001]);
    }, 180_000);
});

describe('progress and cancellation', () => {
    it('reports the rows read and the files written', async () => {
        const { services } = await createLedgerWithRows(2600);
        const updates = [];

        await services.reports.exportReport(CASH_BOOK, {
            onProgress: (progress) =>
                updates.push(`${progress.readRowCount}, ${progress.writtenFileCount}`),
        });

        expect([...new Set(updates)]).toEqual([
            '0, 0',
            '2, 0',
            '1002, 0',
            '2002, 0',
            '2600, 1',
            '2600, 2',
        ]);
    });

    it('removes the written files and shares nothing when cancelled', async () => {
        const { adapters, services } = await createLedgerWithRows(2600);
        const controller = new AbortController();

        const result = services.reports.exportReport(CASH_BOOK, {
            signal: controller.signal,
            onProgress: ({ writtenFileCount }) => writtenFileCount === 1 && controller.abort(),
        });

        await expect(result).rejects.toMatchObject({ code: 'EXPORT_CANCELLED' });
        expect(adapters.fileStore.listExports()).toEqual([]);
        expect(adapters.shareSheet.sharedItems).toEqual([]);
    });

    it('resolves as not shared when the share sheet is cancelled', async () => {
        const { adapters, services } = await createWorkedLedger();
        adapters.shareSheet.mode = 'cancelled';

        expect(await services.reports.exportReport(CASH_BOOK)).toMatchObject({ isShared: false });
    });
});

describe('failures', () => {
    it('leaves no partial workbook on a full disk', async () => {
        const { adapters, services } = await createWorkedLedger();
        adapters.fileStore.mode = 'diskFull';

        await expect(
            services.reports.exportReport({ ...CASH_BOOK, format: 'xlsx' }),
        ).rejects.toThrow('ENOSPC');
        expect(adapters.fileStore.listExports()).toEqual([]);
    });

    it('removes the first PDF when the second times out', async () => {
        const { adapters, services } = await createLedgerWithRows(2600);

        const result = services.reports.exportReport(CASH_BOOK, {
            onProgress({ writtenFileCount }) {
                adapters.pdfRenderer.mode = writtenFileCount === 1 ? 'timeout' : 'working';
            },
        });

        await expect(result).rejects.toMatchObject({ code: 'PDF_CONVERSION_TIMEOUT' });
        expect(adapters.fileStore.listExports()).toEqual([]);
    });
});

it('keeps a shared file until the exports are purged', async () => {
    const { adapters, services } = await createWorkedLedger();
    const { paths } = await services.reports.exportReport(CASH_BOOK);
    expect(adapters.fileStore.listExports()).toEqual(paths);

    await services.reports.purgeExports();

    expect(adapters.fileStore.listExports()).toEqual([]);
});
