import { DATA_SETS } from '../../../dev/sampleData';
import {
    addCash,
    APRIL,
    createLedger,
    createLedgerWithWorker,
    createSite,
    createWorker,
    MARCH,
    saveEntry,
    saveFullDays,
    settlePeriod,
} from '../../../test/support/createLedger';
import { insertExpenses } from '../../../test/support/insertExpenses';
import { exportHtml, exportTables } from '../../../test/support/readExports';
import { ALL_DATES } from '../../domain/dates';
import { sumBy } from '../../domain/numbers';
import { REPORT_TYPES } from '../../domain/schemas/report';

function listValues(table, header) {
    return table.rows.map((row) => row[header]);
}

describe('attendance table', () => {
    it('gives each month with entries its own sheet', async () => {
        const { services, worker } = await createLedgerWithWorker();
        await saveEntry(services, worker, '2027-01-04');
        await saveEntry(services, worker, '2027-03-04');

        const tables = await exportTables(services, { type: 'attendanceTable', period: ALL_DATES });

        expect(Object.keys(tables)).toEqual(['January 2027', 'March 2027']);
    });

    it('starts each month on a new page', async () => {
        const { services, worker } = await createLedgerWithWorker();
        await saveEntry(services, worker, '2027-01-04');
        await saveEntry(services, worker, '2027-03-04');

        const html = await exportHtml(services, { type: 'attendanceTable', period: ALL_DATES });

        expect(html).toMatch(/January 2027.*Page 1 of 2.*March 2027.*Page 2 of 2/s);
    });

    it('has only the days of a period that is part of a month', async () => {
        const { services, worker } = await createLedgerWithWorker();
        await saveFullDays(services, worker, MARCH, 10);
        const period = { from: '2027-03-06', to: '2027-03-08' };

        const tables = await exportTables(services, { type: 'attendanceTable', period });

        expect(tables['March 2027'].headers.slice(2, 6)).toEqual(['6 Sa', '7 Su', '8 Mo', 'Days']);
    });

    it('shows both entries of a day at two sites', async () => {
        const { services, worker } = await createLedgerWithWorker();
        const otherSite = await createSite(services, { name: 'Gebze' });
        await saveEntry(services, worker, '2027-03-04', { status: 'half' });
        await saveEntry(services, worker, '2027-03-04', { status: 'half', siteId: otherSite.id });

        const tables = await exportTables(services, { type: 'attendanceTable', period: MARCH });

        expect(tables['March 2027'].rows).toMatchObject([{ '4 Th': 'H/H', Days: 1 }]);
    });

    it('shades Sundays and marks a stoppage day', async () => {
        const { services, site, worker } = await createLedgerWithWorker();
        await services.attendance.saveDailyAttendance({
            siteId: site.id,
            date: '2027-03-04',
            entries: [{ workerId: worker.id, status: 'half' }],
            dayLog: { isWeatherStoppage: true },
        });

        const html = await exportHtml(services, { type: 'attendanceTable', period: MARCH });

        const listDays = (pattern) => Array.from(html.matchAll(pattern), (match) => match[1]);
        expect(listDays(/<th class="code shaded">(\d+)/g)).toEqual(['7', '14', '21', '28']);
        expect(listDays(/>(\d+)\*</g)).toEqual(['4']);
    });
});

describe('worker statement', () => {
    async function createStatementLedger() {
        const ledger = await createLedgerWithWorker({ openingAmountMinorUnits: 30_000 });
        const { services, worker } = ledger;
        const workerId = worker.id;
        await saveFullDays(services, worker, MARCH, 2);
        await saveEntry(services, worker, '2027-03-03', {
            overtimeHours: 2,
            note: 'Argued with Veli',
        });
        await services.adjustments.addAdjustment({
            workerId,
            type: 'deduction',
            amountMinorUnits: 7500,
            date: '2027-03-09',
            reason: 'Broken drill',
        });
        await addCash(services, 'advance', 50_000, { workerId, date: '2027-03-15' });
        await addCash(services, 'payment', 100_000, {
            workerId,
            date: '2027-03-20',
            method: 'bank',
        });
        return { ...ledger, request: { type: 'workerStatement', period: MARCH, workerId } };
    }

    it('leads from the amount carried in to the closing balance', async () => {
        const { services, request } = await createStatementLedger();

        const { Summary } = await exportTables(services, request);

        expect([...Summary.rows, ...Summary.totals]).toEqual([
            { Item: 'Carried in', Amount: 300 },
            { Item: 'Wages', Days: 3, 'Overtime hours': 2, Amount: 3375 },
            { Item: 'Adjustments', Amount: -75 },
            { Item: 'Advances', Amount: -500 },
            { Item: 'Payments', Amount: -1000 },
            { Item: 'Closing balance', Amount: 2100 },
        ]);
    });

    it('deducts a later advance from what remains', async () => {
        const { services, request, worker } = await createStatementLedger();
        await addCash(services, 'advance', 60_000, { workerId: worker.id });

        const table = (await exportTables(services, request))['After the period'];

        expect([...listValues(table, 'Amount'), table.totals[0].Amount]).toEqual([
            2100, -600, 1500,
        ]);
    });

    it("holds no other worker's data and no company cash", async () => {
        const { services, request, site } = await createStatementLedger();
        const otherWorker = await createWorker(services, { name: 'Veli', defaultSiteId: site.id });
        await addCash(services, 'advance', 77_700, {
            workerId: otherWorker.id,
            date: '2027-03-15',
        });
        await addCash(services, 'income', 88_800, { date: '2027-03-01' });

        const tables = await exportTables(services, request);

        expect(JSON.stringify(tables)).not.toMatch(/Veli|777|888|Balance/);
    });

    it('is shared as short plain text', async () => {
        const { adapters, services, request } = await createStatementLedger();

        await services.reports.shareStatementText(request);

        expect(adapters.shareSheet.sharedItems[0].split('\n')).toEqual([
            'Ali',
            'Worker statement · March 2027',
            '',
            'Carried in: ₺300.00',
            'Wages: ₺3,375.00',
            '  • 3 days · 24 h · 2 h overtime',
            'Adjustments: −₺75.00',
            '  • 09/03/2027 · ₺75.00 · Deduction · Broken drill',
            'Advances: −₺500.00',
            '  • 15/03/2027 · ₺500.00 · Cash',
            'Payments: −₺1,000.00',
            '  • 20/03/2027 · ₺1,000.00 · Bank',
            '',
            'Closing balance: ₺2,100.00',
            'Due to the worker: ₺2,100.00',
        ]);
    });

    it('lists the latest ten advances in the text, and counts the rest', async () => {
        const { adapters, services, worker } = await createLedgerWithWorker();
        for (let day = 10; day < 22; day += 1) {
            await addCash(services, 'advance', 100, {
                workerId: worker.id,
                date: `2027-03-${day}`,
            });
        }

        await services.reports.shareStatementText({ workerId: worker.id, period: MARCH });

        expect(adapters.shareSheet.sharedItems[0]).toMatch(
            /2 earlier records\n {2}• 12\/03.*The worker owes: ₺12.00$/s,
        );
    });

    it('counts wages paid in April for March', async () => {
        const ledger = await createStatementLedger();
        await settlePeriod(ledger, ledger.worker, MARCH);

        const tables = await exportTables(ledger.services, ledger.request);

        expect(tables['Advances and payments'].rows.at(-1).Details).toBe('Cash · for March 2027');
        expect(tables.Summary.totals[0].Amount).toBe(0);
    });
});

describe('payday sheet', () => {
    it('shows a debt apart, so that each row adds up', async () => {
        const { services, worker } = await createLedgerWithWorker();
        await saveFullDays(services, worker, MARCH, 3);
        await addCash(services, 'advance', 500_000, { workerId: worker.id, date: '2027-03-15' });

        const tables = await exportTables(services, { type: 'payrollSheet', period: MARCH });

        expect(tables['Payday Sheet'].rows).toMatchObject([
            { Earned: 3000, Advances: 5000, 'Worker owes': 2000, 'To pay': 0 },
        ]);
    });

    it('ends each row with a signature column', async () => {
        const { services, worker } = await createLedgerWithWorker();
        await saveFullDays(services, worker, MARCH, 1);

        const tables = await exportTables(services, { type: 'payrollSheet', period: MARCH });

        expect(tables['Payday Sheet'].headers.at(-1)).toBe('Signature');
    });
});

describe('cash book', () => {
    it('starts the running balance from the amount carried in', async () => {
        const { services } = await createLedger();
        await addCash(services, 'income', 5000, { date: '2027-03-31' });
        await addCash(services, 'income', 5000);

        const tables = await exportTables(services, { type: 'cashBook', period: APRIL });

        expect(listValues(tables.Balances, 'Balance')).toEqual([50, 100]);
        expect(listValues(tables.Transactions, 'Balance')).toEqual([100]);
    });

    it('lists and sums scheduled transactions apart', async () => {
        const { services } = await createLedger();
        await addCash(services, 'income', 500_000);
        await addCash(services, 'expense', 120_000, { date: '2027-04-07' });

        const tables = await exportTables(services, { type: 'cashBook', period: APRIL });

        expect(tables.Transactions.totals).toMatchObject([{ In: 5000, Out: 0 }]);
        expect(tables.Scheduled.totals).toMatchObject([{ In: 0, Out: 1200 }]);
    });

    it('counts a transfer neither in nor out', async () => {
        const { services } = await createLedger();
        await addCash(services, 'transfer', 400_000, { method: 'bank' });

        const { Transactions } = await exportTables(services, { type: 'cashBook', period: APRIL });

        expect(Transactions.rows).toMatchObject([
            { Method: 'Bank to cash', In: undefined, Out: undefined, Transfer: 4000 },
        ]);
    });

    it('lists only the chosen type, and names it in the heading', async () => {
        const { services } = await createLedger();
        await addCash(services, 'income', 500_000);
        await addCash(services, 'expense', 120_000);

        const { Transactions } = await exportTables(services, {
            type: 'cashBook',
            period: APRIL,
            cashType: 'expense',
        });

        expect(listValues(Transactions, 'Out')).toEqual([1200]);
        expect(Transactions.heading).toContain('Type: Expense');
    });
});

describe('site cost', () => {
    async function createCostLedger() {
        const ledger = await createLedgerWithWorker();
        const { services, site, worker } = ledger;
        const project = await services.projects.createProject(site.id, { name: 'Block A' });
        await saveEntry(services, worker, '2027-03-04', { projectId: project.id });
        await addCash(services, 'expense', 20_000, { siteId: site.id, date: '2027-03-05' });
        await addCash(services, 'payment', 100_000, {
            siteId: site.id,
            workerId: worker.id,
            date: '2027-03-06',
        });
        return {
            ...ledger,
            project,
            request: { type: 'siteCost', period: MARCH, siteId: site.id },
        };
    }

    it('counts wages and expenses, and not the payment of those wages', async () => {
        const { services, request } = await createCostLedger();

        const tables = await exportTables(services, request);

        expect(tables['By site'].totals[0]['Total cost']).toBe(1200);
    });

    it('divides the cost between the projects and the remainder', async () => {
        const { services, request } = await createCostLedger();

        const tables = await exportTables(services, request);

        expect(tables['By project'].rows).toMatchObject([
            { Project: 'Çamlık · Block A', 'Total cost': 1000 },
            { Project: 'Çamlık · Not in a project', 'Total cost': 200 },
        ]);
    });

    it('counts only the chosen project', async () => {
        const { services, request, project } = await createCostLedger();

        const tables = await exportTables(services, { ...request, projectId: project.id });

        expect(tables['By site'].totals[0]['Total cost']).toBe(1000);
    });
});

describe('full data', () => {
    it('reads every record once across pages', async () => {
        const { context, services } = await createLedger();
        await insertExpenses(context, 2001);

        const { Transactions } = await exportTables(services, {
            type: 'fullData',
            period: ALL_DATES,
        });

        expect(new Set(listValues(Transactions, 'Note')).size).toBe(2001);
        expect(Transactions.totals[0].Out).toBe(2001);
    });

    it('limits dated records to the period', async () => {
        const { services, worker } = await createLedgerWithWorker();
        await saveEntry(services, worker, '2027-03-31');
        await saveEntry(services, worker, '2027-04-01');

        const { Attendance } = await exportTables(services, { type: 'fullData', period: MARCH });

        expect(listValues(Attendance, 'Date')).toEqual([new Date('2027-03-31T00:00Z')]);
    });

    it("leaves out another site's records and workers", async () => {
        const { services, site } = await createLedgerWithWorker();
        const otherSite = await createSite(services, { name: 'Gebze' });
        const otherWorker = await createWorker(services, {
            name: 'Veli',
            defaultSiteId: otherSite.id,
        });
        await saveEntry(services, otherWorker, '2027-03-04');

        const tables = await exportTables(services, {
            type: 'fullData',
            period: ALL_DATES,
            siteId: site.id,
        });

        expect(JSON.stringify(tables)).not.toMatch(/Gebze|Veli/);
    });

    it('describes an edit in words', async () => {
        const { services, site } = await createLedgerWithWorker();
        const expense = await addCash(services, 'expense', 900, {
            siteId: site.id,
            category: '@fuel',
        });
        await services.cash.deleteCashTransaction(expense.id);

        const tables = await exportTables(services, { type: 'fullData', period: APRIL });

        expect(tables['Change history'].rows).toMatchObject([
            {
                Change: 'Deleted',
                Before: 'Date: 06/04/2027 · Type: Expense · Amount: ₺9.00 · Method: Cash · Category: Fuel · Site: Çamlık',
            },
        ]);
    });
});

describe('on the sample ledger', () => {
    async function createSampleLedger() {
        const ledger = await createLedger();
        const { context, services } = ledger;
        await DATA_SETS.sample(services, context);
        await services.reminders.createReminder({
            title: 'Pay',
            type: 'payment',
            fireAt: '2027-05-01T09:00',
        });
        const [worker] = await services.workers.searchWorkers({ searchText: 'Cem Öztürk' });
        return { ...ledger, worker };
    }

    it('writes as many rows as it planned, in every report', async () => {
        const { services, worker } = await createSampleLedger();
        const period = { from: '2027-02-10', to: APRIL.to };

        for (const type of REPORT_TYPES) {
            const request = { type, period, workerId: worker.id };
            const tables = Object.values(await exportTables(services, request));
            const { rowCount } = await services.reports.planExport(request);
            expect([type, sumBy(tables, (table) => table.rows.length)]).toEqual([type, rowCount]);
        }
    }, 180_000);

    it('has a sheet for every kind of record in the full data, with no untranslated key', async () => {
        const { services } = await createSampleLedger();

        const tables = await exportTables(services, { type: 'fullData', period: ALL_DATES });

        expect(Object.keys(tables)).toEqual([
            'Sites',
            'Projects',
            'Workers',
            'Pay terms',
            'Assignments',
            'Attendance',
            'Weather and day notes',
            'Adjustments',
            'Transactions',
            'Settlements',
            'Reminders',
            'Change history',
        ]);
        expect(JSON.stringify(tables)).not.toMatch(/(reports|terms|reminders|history)\.\w/);
    }, 180_000);
});
