import { createLedgerWithWorker, saveEntry, TODAY } from '../../test/support/createLedger';
import { createLedgerWithLocation, suspendCalls } from '../../test/support/weatherFixtures';
import { getDayLog } from '../database/dayLogs.repository';
import { WEATHER_FIELDS } from '../domain/weather';

const YESTERDAY = '2027-04-05';
const UNAVAILABLE = { code: 'WEATHER_UNAVAILABLE' };
const NULL_VALUES = Object.fromEntries(WEATHER_FIELDS.map((field) => [field, null]));

async function createWeatherLedger(createLedger = createLedgerWithLocation) {
    const ledger = await createLedger();
    const { services, site, adapters } = ledger;
    return {
        ...ledger,
        source: adapters.weatherSource,
        refresh: (from, to = from) => services.weather.refreshWeather(site.id, { from, to }),
        listCached: (from, to = from) => services.weather.listCachedWeather(site.id, { from, to }),
    };
}

describe('requests', () => {
    it('asks the archive for past dates and the forecast for the rest, one range each', async () => {
        const { refresh, source } = await createWeatherLedger();

        await refresh('2027-04-01', '2027-04-09');

        expect(source.requests).toEqual([
            { endpoint: 'archive', period: { from: '2027-04-01', to: YESTERDAY } },
            { endpoint: 'forecast', period: { from: TODAY, to: '2027-04-09' } },
        ]);
    });

    it('sends none for a site without coordinates', async () => {
        const { refresh, source } = await createWeatherLedger(createLedgerWithWorker);

        await refresh(TODAY);

        expect(source.requests).toEqual([]);
    });

    it('fails without sending one when offline', async () => {
        const { refresh, source, adapters } = await createWeatherLedger();
        adapters.network.mode = 'offline';

        await expect(refresh(TODAY)).rejects.toMatchObject(UNAVAILABLE);

        expect(source.requests).toEqual([]);
    });

    it.each([
        ['nulls', [{ date: YESTERDAY, ...NULL_VALUES }]],
        ['some nulls', [{ date: YESTERDAY, ...NULL_VALUES, minTemperatureCelsius: 6 }]],
        ['no records', []],
    ])('takes a recent date from the forecast when the archive returns %s', async (_, records) => {
        const { refresh, listCached, source } = await createWeatherLedger();
        source.fetchArchive = async () => records;

        await refresh(YESTERDAY);

        expect(await listCached(YESTERDAY)).toMatchObject([{ maxTemperatureCelsius: 10.8 }]);
    });

    it('asks the forecast for at most 92 days back', async () => {
        const { refresh, source } = await createWeatherLedger();
        source.fetchArchive = async () => [];

        await refresh('2027-01-03', '2027-01-04');

        expect(source.requests).toEqual([
            { endpoint: 'forecast', period: { from: '2027-01-04', to: '2027-01-04' } },
        ]);
    });

    it('caches the forecast when the archive fails', async () => {
        const { refresh, listCached, source } = await createWeatherLedger();
        source.fetchArchive = () => Promise.reject(new Error('status code 503'));

        await expect(refresh(YESTERDAY, TODAY)).rejects.toThrow('503');

        expect(await listCached(YESTERDAY, TODAY)).toMatchObject([{ date: TODAY }]);
    });

    it('leaves the database free for a save while one is pending', async () => {
        const { refresh, source, services, worker } = await createWeatherLedger();
        const request = suspendCalls(source, 'fetchForecast');
        refresh(TODAY);
        await request.started;

        await saveEntry(services, worker, TODAY);

        const { site } = await services.sites.loadSiteDetail(worker.defaultSiteId);
        expect(site.totals.costMinorUnits).toBe(100_000);
    });
});

describe('freshness', () => {
    it.each([
        ['keeps a forecast for an hour', TODAY, '2027-04-06T09:05', 1],
        ['refetches a forecast after an hour', TODAY, '2027-04-06T09:20', 2],
        ['keeps a value fetched after its day ended', YESTERDAY, '2028-01-01T08:00', 1],
    ])('%s', async (_title, date, laterTime, expectedRequestCount) => {
        const { refresh, source, adapters } = await createWeatherLedger();
        await refresh(date);
        adapters.clock.setNow(laterTime);

        await refresh(date);

        expect(source.requests).toHaveLength(expectedRequestCount);
    });

    it('replaces a forecast from the archive as soon as its day ends', async () => {
        const { refresh, source, adapters } = await createWeatherLedger();
        adapters.clock.setNow('2027-04-06T23:50');
        await refresh(TODAY);
        adapters.clock.setNow('2027-04-07T00:10');

        await refresh(TODAY);

        expect(source.requests.map(({ endpoint }) => endpoint)).toEqual(['forecast', 'archive']);
    });
});

describe('cache', () => {
    it('never stores a day whose values are all null', async () => {
        const { refresh, listCached, source } = await createWeatherLedger();
        source.fetchForecast = async () => [{ date: TODAY, ...NULL_VALUES }];

        await refresh(TODAY);

        expect(await listCached(TODAY)).toEqual([]);
    });

    it.each(['timeout', 'rateLimited'])('keeps its value when the source is %s', async (mode) => {
        const { refresh, listCached, source, adapters } = await createWeatherLedger();
        await refresh(TODAY);
        adapters.clock.setNow('2027-04-06T15:00');
        source.mode = mode;

        await expect(refresh(TODAY)).rejects.toMatchObject(UNAVAILABLE);

        expect(await listCached(TODAY)).toMatchObject([{ maxTemperatureCelsius: 12.4 }]);
    });

    it('leaves the stoppage flag and the note unchanged', async () => {
        const { refresh, services, context, site } = await createWeatherLedger();
        const dayLog = { isWeatherStoppage: true, note: 'Rain from noon' };
        const attendance = { siteId: site.id, date: TODAY, entries: [], dayLog };
        await services.attendance.saveDailyAttendance(attendance);

        await refresh(TODAY);

        const readDayLog = (connection) => getDayLog(connection, site.id, TODAY);
        expect(await context.database.runExclusive(readDayLog)).toEqual(dayLog);
    });

    it.each([
        [
            'has moved',
            (sites, id) => sites.updateSite(id, { location: { latitude: 39, longitude: 33 } }),
        ],
        ['has lost its location', (sites, id) => sites.updateSite(id, { location: null })],
        ['was deleted', (sites, id) => sites.deleteSite(id)],
    ])('drops a response that arrives after the site %s', async (_title, changeSite) => {
        const { refresh, listCached, source, services, site } = await createWeatherLedger();
        const request = suspendCalls(source, 'fetchForecast');
        const pendingRefresh = refresh(TODAY);
        await request.started;
        await changeSite(services.sites, site.id);

        request.release();
        await pendingRefresh;

        expect(await listCached(TODAY)).toEqual([]);
    });
});
