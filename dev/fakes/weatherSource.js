// Fixed weather for each weekday. `requests` lists each call as `{ endpoint, period }`.
import { getWeekday, listDates } from '../../src/domain/dates';
import { LedgerError } from '../../src/domain/errors';
import { WEATHER_FIELDS } from '../../src/domain/weather';

// Sunday first, in the order of WEATHER_FIELDS.
const VALUES_BY_WEEKDAY = [
    [0, 19.2, 9.4, 0, 9],
    [63, 10.8, 6.2, 11.5, 31],
    [61, 12.4, 5.1, 3.2, 24],
    [3, 14.1, 6.8, 0, 17],
    [0, 17.6, 7.9, 0, 11],
    [95, 15.3, 9.6, 18.4, 46],
    [2, 16.5, 8.3, 0.2, 14],
];
const FAILURE_MESSAGES = { timeout: 'timeout of 8000ms exceeded', rateLimited: 'status code 429' };

function createRecord(date) {
    const values = VALUES_BY_WEEKDAY[getWeekday(date)];
    const entries = WEATHER_FIELDS.map((field, index) => [field, values[index]]);
    return { date, ...Object.fromEntries(entries) };
}

export function createFakeWeatherSource() {
    async function fetchRecords(endpoint, period) {
        source.requests.push({ endpoint, period });
        if (source.mode === 'pending') {
            return new Promise(() => {});
        }
        if (source.mode !== 'record') {
            throw new LedgerError('WEATHER_UNAVAILABLE', FAILURE_MESSAGES[source.mode]);
        }
        return listDates(period).map(createRecord);
    }

    const source = {
        modes: ['record', 'timeout', 'rateLimited', 'pending'],
        mode: 'record',
        requests: [],
        fetchForecast: (_location, period) => fetchRecords('forecast', period),
        fetchArchive: (_location, period) => fetchRecords('archive', period),
    };
    return source;
}
