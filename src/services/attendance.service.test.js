import {
    acceptWarnings,
    createLedgerWithWorker,
    createSite,
    createWorker,
    MARCH,
    saveEntry,
    TODAY,
} from '../../test/support/createLedger';

const DATE = '2027-03-04';

async function createLedgerWithTwoSites(workerValues) {
    const ledger = await createLedgerWithWorker(workerValues);
    return { ...ledger, otherSite: await createSite(ledger.services, { name: 'Gebze' }) };
}

async function loadRows(services, siteId, date = DATE) {
    return (await services.attendance.loadDailyAttendance({ siteId, date })).rows;
}

async function getMarchTotals(services, worker) {
    return (await services.settlements.loadEarnings(worker.id, MARCH)).totals;
}

describe('an entry', () => {
    it.each([
        ['full', { hours: 8, overtimeHours: 0 }],
        ['half', { hours: 4, overtimeHours: 0 }],
    ])('takes the default hours of status %s', async (status, expectedHours) => {
        const { services, site, worker } = await createLedgerWithWorker();

        await saveEntry(services, worker, DATE, { status });

        expect((await loadRows(services, site.id))[0].entry).toMatchObject(expectedHours);
    });

    it('stores no hours for leave', async () => {
        const { services, site, worker } = await createLedgerWithWorker({ payBasis: 'hourly' });

        await saveEntry(services, worker, DATE, { status: 'leave', hours: 8, overtimeHours: 2 });

        expect((await loadRows(services, site.id))[0].entry).toMatchObject({
            hours: 0,
            overtimeHours: 0,
            amountMinorUnits: 0,
        });
    });

    it('becomes overtime when a full day has overtime hours', async () => {
        const { services, site, worker } = await createLedgerWithWorker();

        await saveEntry(services, worker, DATE, { overtimeHours: 2 });

        expect((await loadRows(services, site.id))[0].entry).toMatchObject({
            status: 'overtime',
            amountMinorUnits: 137_500,
        });
    });

    it.each([
        [{ status: 'overtime' }, 'OVERTIME_HOURS_REQUIRED'],
        [{ status: 'half', overtimeHours: 1 }, 'HALF_DAY_WITH_OVERTIME'],
        [{ hours: 0 }, 'HOURS_REQUIRED'],
        [{ hours: 10, overtimeHours: 14.01 }, 'ENTRY_OVER_24_HOURS'],
        [{ hours: 1, overtimeHours: 16.01 }, 'OVERTIME_OUT_OF_RANGE'],
    ])('is refused for %j with %s', async (values, code) => {
        const { services, worker } = await createLedgerWithWorker();

        await expect(saveEntry(services, worker, DATE, values)).rejects.toMatchObject({ code });
    });

    it('is replaced by a second save', async () => {
        const { services, worker } = await createLedgerWithWorker();
        await saveEntry(services, worker, DATE);

        await saveEntry(services, worker, DATE, { status: 'half' });

        expect(await getMarchTotals(services, worker)).toMatchObject({
            entryCount: 1,
            earnedMinorUnits: 50_000,
        });
    });

    it('counts 2 full days and a half day as 2.5 days with no absence', async () => {
        const { services, worker } = await createLedgerWithWorker();

        await saveEntry(services, worker, '2027-03-01');
        await saveEntry(services, worker, '2027-03-02');
        await saveEntry(services, worker, '2027-03-03', { status: 'half' });

        expect(await getMarchTotals(services, worker)).toMatchObject({
            dayCount: 2.5,
            absenceCount: 0,
            earnedMinorUnits: 250_000,
        });
    });

    it('sets the overtime hours that the next day starts with', async () => {
        const { services, site, worker } = await createLedgerWithWorker();

        await saveEntry(services, worker, DATE, { status: 'overtime', overtimeHours: 2.5 });

        const day = await services.attendance.loadDailyAttendance({ siteId: site.id, date: TODAY });
        expect(day.lastOvertimeHours).toBe(2.5);
    });
});

describe('the date', () => {
    it('is 1 April at 00:30 in Istanbul, when it is still 31 March in UTC', async () => {
        const { services, worker } = await createLedgerWithWorker({}, { now: '2027-03-31T21:30Z' });

        await saveEntry(services, worker, '2027-04-01');

        expect(await services.dashboard.loadDashboard()).toMatchObject({
            today: '2027-04-01',
            attendance: { atWorkCount: 1 },
        });
    });

    it('cannot be tomorrow', async () => {
        const { services, worker } = await createLedgerWithWorker();

        await expect(saveEntry(services, worker, '2027-04-07')).rejects.toMatchObject({
            code: 'DATE_IN_FUTURE',
        });
    });
});

describe('two sites on one date', () => {
    it('accepts 24 hours in total', async () => {
        const { services, worker, otherSite } = await createLedgerWithTwoSites({
            payBasis: 'hourly',
        });
        await saveEntry(services, worker, DATE, { hours: 10 });

        await saveEntry(services, worker, DATE, { siteId: otherSite.id, hours: 14 });

        expect((await getMarchTotals(services, worker)).hours).toBe(24);
    });

    it('refuses 24.01 hours and names the other site', async () => {
        const { services, worker, otherSite } = await createLedgerWithTwoSites({
            payBasis: 'hourly',
        });
        await saveEntry(services, worker, DATE, { hours: 8, overtimeHours: 2 });

        const save = saveEntry(services, worker, DATE, { siteId: otherSite.id, hours: 14.01 });

        await expect(save).rejects.toMatchObject({
            code: 'DAY_OVER_24_HOURS',
            parameters: { siteName: 'Çamlık', hours: 10 },
        });
    });

    it('counts a half day at each as one day', async () => {
        const { services, worker, otherSite } = await createLedgerWithTwoSites();

        await saveEntry(services, worker, DATE, { status: 'half' });
        await saveEntry(services, worker, DATE, { status: 'half', siteId: otherSite.id });

        expect(await getMarchTotals(services, worker)).toMatchObject({
            dayCount: 1,
            earnedMinorUnits: 100_000,
        });
    });

    it('counts the worker once on the dashboard', async () => {
        const { services, worker, otherSite } = await createLedgerWithTwoSites();

        await saveEntry(services, worker, TODAY, { status: 'half' });
        await saveEntry(services, worker, TODAY, { status: 'half', siteId: otherSite.id });

        expect((await services.dashboard.loadDashboard()).attendance).toEqual({
            atWorkCount: 1,
            awayCount: 0,
            unmarkedCount: 0,
        });
    });

    it('warns when a daily worker would be paid over one day', async () => {
        const { services, worker, otherSite } = await createLedgerWithTwoSites();
        await saveEntry(services, worker, DATE);

        const save = saveEntry(services, worker, DATE, { siteId: otherSite.id });

        await expect(save).rejects.toMatchObject({
            code: 'OVER_ONE_DAY',
            parameters: { siteNames: ['Çamlık'] },
        });
    });

    it('halves the other entry on request', async () => {
        const { services, site, worker, otherSite } = await createLedgerWithTwoSites();
        await saveEntry(services, worker, DATE);

        await saveEntry(services, worker, DATE, {
            siteId: otherSite.id,
            status: 'half',
            halvesOtherEntries: true,
        });

        expect((await loadRows(services, site.id))[0].entry).toMatchObject({
            status: 'half',
            hours: 4,
            amountMinorUnits: 50_000,
        });
    });
});

describe('the roster', () => {
    it('lists a worker who has an entry at the site without an assignment', async () => {
        const { services, worker, otherSite } = await createLedgerWithTwoSites();

        await saveEntry(services, worker, DATE, { siteId: otherSite.id });

        expect(await loadRows(services, otherSite.id)).toMatchObject([{ name: 'Ali' }]);
    });

    it('keeps a moved worker on the old site only before the move', async () => {
        const { services, site, worker, otherSite } = await createLedgerWithTwoSites();

        await services.assignments.assignWorker(worker.id, {
            siteId: otherSite.id,
            fromDate: DATE,
        });

        expect([
            (await loadRows(services, site.id, '2027-03-03')).length,
            (await loadRows(services, site.id, DATE)).length,
        ]).toEqual([1, 0]);
    });

    it('drops a deactivated worker from today', async () => {
        const { services, site, worker } = await createLedgerWithWorker();

        await services.workers.deactivateWorker(worker.id);

        expect(await loadRows(services, site.id, TODAY)).toEqual([]);
    });

    it('lists a worker who started later', async () => {
        const { services, site } = await createLedgerWithWorker({ startDate: TODAY });

        expect(await loadRows(services, site.id)).toMatchObject([{ startDate: TODAY }]);
    });

    it('asks before marking a worker who started later', async () => {
        const { services, worker } = await createLedgerWithWorker({ startDate: TODAY });

        await expect(saveEntry(services, worker, DATE)).rejects.toMatchObject({
            code: 'START_DATE_MOVED',
        });
    });

    it('moves the start date once that is accepted', async () => {
        const { services, site, worker } = await createLedgerWithWorker({ startDate: TODAY });

        await saveEntry(services, worker, DATE, {}, acceptWarnings('START_DATE_MOVED'));

        expect(await loadRows(services, site.id, '2027-03-05')).toMatchObject([
            { startDate: DATE },
        ]);
    });

    it('is in Turkish alphabetical order', async () => {
        const { services, site } = await createLedgerWithWorker({ name: 'Zeki' });
        for (const name of ['Ömer', 'İsmail', 'Davut', 'Işık', 'Çetin', 'Cem']) {
            await createWorker(services, { name, defaultSiteId: site.id });
        }

        const names = (await loadRows(services, site.id)).map((row) => row.name);

        expect(names).toEqual(['Cem', 'Çetin', 'Davut', 'Işık', 'İsmail', 'Ömer', 'Zeki']);
    });
});

it('changes no pay by a weather stoppage', async () => {
    const { services, site, worker } = await createLedgerWithWorker();
    await saveEntry(services, worker, DATE);

    await services.attendance.saveDailyAttendance({
        siteId: site.id,
        date: DATE,
        entries: [],
        dayLog: { isWeatherStoppage: true },
    });

    expect((await getMarchTotals(services, worker)).earnedMinorUnits).toBe(100_000);
});

it('counts a site as marked on a weather stoppage with no entries', async () => {
    const { services, site } = await createLedgerWithWorker();

    await services.attendance.saveDailyAttendance({
        siteId: site.id,
        date: TODAY,
        entries: [],
        dayLog: { isWeatherStoppage: true },
    });

    expect((await services.dashboard.loadDashboard()).activeSites).toMatchObject([
        { isMarked: true },
    ]);
});
