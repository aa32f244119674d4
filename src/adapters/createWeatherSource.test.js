import { once } from 'node:events';
import http from 'node:http';

import axios from 'axios';

import { addCleanup } from '../../test/support/cleanups';
import { createWeatherSource } from './createWeatherSource';

const LOCATION = { latitude: 40.99012, longitude: 29.02905 };
const PERIOD = { from: '2025-03-04', to: '2025-03-05' };
const UNAVAILABLE = { code: 'WEATHER_UNAVAILABLE' };
const BODY = {
    latitude: 41,
    longitude: 29,
    timezone: 'Europe/Istanbul',
    daily_units: { time: 'iso8601', wind_speed_10m_max: 'km/h' },
    daily: {
        time: ['2025-03-04', '2025-03-05'],
        weather_code: [61, null],
        temperature_2m_max: [12.4, null],
        temperature_2m_min: [5.1, -2],
        precipitation_sum: [3.2, 0],
        wind_speed_10m_max: [24, null],
    },
};

function respondWith(status, body) {
    return (response) =>
        response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}

/** Returns a source that calls a loopback server, and the addresses that the server received. */
async function startSource(respond, options) {
    const requestUrls = [];
    const server = http.createServer((request, response) => {
        requestUrls.push(new URL(request.url, origin));
        respond(response);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    addCleanup(() => server.close().closeAllConnections());
    const origin = `http://127.0.0.1:${server.address().port}`;
    const urls = { forecastUrl: `${origin}/v1/forecast`, archiveUrl: `${origin}/v1/archive` };
    return { source: createWeatherSource({ ...urls, ...options }), requestUrls };
}

it('requests the whole period at once, with coordinates rounded to two decimals', async () => {
    const { source, requestUrls } = await startSource(respondWith(200, BODY));

    await source.fetchForecast(LOCATION, PERIOD);

    expect(requestUrls.map((url) => Object.fromEntries(url.searchParams))).toEqual([
        {
            latitude: '40.99',
            longitude: '29.03',
            start_date: '2025-03-04',
            end_date: '2025-03-05',
            timezone: 'auto',
            daily: 'weather_code,temperature_2m_max,temperature_2m_min,precipitation_sum,wind_speed_10m_max',
        },
    ]);
});

it.each([
    ['fetchForecast', '/v1/forecast'],
    ['fetchArchive', '/v1/archive'],
])('sends %s to %s', async (methodName, expectedPath) => {
    const { source, requestUrls } = await startSource(respondWith(200, BODY));

    await source[methodName](LOCATION, PERIOD);

    expect(requestUrls[0].pathname).toBe(expectedPath);
});

it('converts the columns to one record a date', async () => {
    const { source } = await startSource(respondWith(200, BODY));

    const [record] = await source.fetchArchive(LOCATION, PERIOD);

    expect(record).toEqual({
        date: '2025-03-04',
        weatherCode: 61,
        maxTemperatureCelsius: 12.4,
        minTemperatureCelsius: 5.1,
        precipitationMm: 3.2,
        maxWindSpeedKmh: 24,
    });
});

it('keeps null distinct from zero', async () => {
    const { source } = await startSource(respondWith(200, BODY));

    const [, record] = await source.fetchArchive(LOCATION, PERIOD);

    expect(record).toMatchObject({ maxTemperatureCelsius: null, precipitationMm: 0 });
});

it('returns no records when the period is refused with 400', async () => {
    const reason = "Parameter 'end_date' is out of allowed range";
    const { source } = await startSource(respondWith(400, { error: true, reason }));

    expect(await source.fetchArchive(LOCATION, PERIOD)).toEqual([]);
});

it.each([
    ['status 429', respondWith(429, { error: true, reason: 'Daily API request limit exceeded' })],
    ['status 503', respondWith(503, 'Service Unavailable')],
    ['a body that is not JSON', respondWith(200, '<html>Sign in to this network</html>')],
    ['JSON without daily columns', respondWith(200, { latitude: 41 })],
    [
        'text in a numeric column',
        respondWith(200, { daily: { ...BODY.daily, precipitation_sum: ['3.2', '0'] } }),
    ],
    ['a dropped connection', (response) => response.destroy()],
])('rejects with WEATHER_UNAVAILABLE on %s', async (_description, respond) => {
    const { source } = await startSource(respond);

    await expect(source.fetchForecast(LOCATION, PERIOD)).rejects.toMatchObject(UNAVAILABLE);
});

it('rejects with WEATHER_UNAVAILABLE when the server never responds', async () => {
    const { source } = await startSource(() => {}, { timeoutMs: 50 });

    await expect(source.fetchForecast(LOCATION, PERIOD)).rejects.toMatchObject({
        ...UNAVAILABLE,
        message: expect.stringContaining('timeout of 50ms'),
    });
});

it('sets a timeout of 8 seconds by default', async () => {
    const { source } = await startSource(respondWith(200, BODY));
    const getSpy = jest.spyOn(axios, 'get');
    addCleanup(() => getSpy.mockRestore());

    await source.fetchForecast(LOCATION, PERIOD);

    expect(getSpy.mock.calls[0][1].timeout).toBe(8000);
});
