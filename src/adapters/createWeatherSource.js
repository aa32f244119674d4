// Daily weather from an Open-Meteo server, through axios.
import axios from 'axios';
import * as z from 'zod';

import { LedgerError } from '../domain/errors';

const REQUEST_TIMEOUT_MS = 8000;
// Two decimals are about 1 km: enough for a weather model, and the exact position stays private.
const COORDINATE_DECIMAL_COUNT = 2;

const columnSchema = z.array(z.number().nullable());
const dailySchema = z.object({
    time: z.array(z.iso.date()),
    weather_code: z.array(z.int().nullable()),
    temperature_2m_max: columnSchema,
    temperature_2m_min: columnSchema,
    precipitation_sum: columnSchema,
    wind_speed_10m_max: columnSchema,
});
const DAILY_VARIABLES = Object.keys(dailySchema.shape).filter((name) => name !== 'time');

/** The response has one array a variable. Returns one record a date. */
function parseRecords(body) {
    const daily = dailySchema.parse(body.daily);
    return daily.time.map((date, index) => ({
        date,
        weatherCode: daily.weather_code[index] ?? null,
        maxTemperatureCelsius: daily.temperature_2m_max[index] ?? null,
        minTemperatureCelsius: daily.temperature_2m_min[index] ?? null,
        precipitationMm: daily.precipitation_sum[index] ?? null,
        maxWindSpeedKmh: daily.wind_speed_10m_max[index] ?? null,
    }));
}

/**
 * Returns `{ fetchForecast, fetchArchive }`. Each takes `(location, period)` and resolves with
 * weather records, or with none if the endpoint does not cover `period` (HTTP 400). Any other
 * failure rejects with WEATHER_UNAVAILABLE.
 */
export function createWeatherSource({ forecastUrl, archiveUrl, timeoutMs = REQUEST_TIMEOUT_MS }) {
    async function fetchRecords(url, location, period) {
        const params = {
            latitude: location.latitude.toFixed(COORDINATE_DECIMAL_COUNT),
            longitude: location.longitude.toFixed(COORDINATE_DECIMAL_COUNT),
            start_date: period.from,
            end_date: period.to,
            timezone: 'auto',
            daily: DAILY_VARIABLES.join(','),
        };
        try {
            const response = await axios.get(url, { params, timeout: timeoutMs });
            return parseRecords(response.data);
        } catch (error) {
            if (error.response?.status === axios.HttpStatusCode.BadRequest) {
                return [];
            }
            throw new LedgerError('WEATHER_UNAVAILABLE', `GET ${url} failed: ${error.message}`);
        }
    }

    return {
        fetchForecast: (location, period) => fetchRecords(forecastUrl, location, period),
        fetchArchive: (location, period) => fetchRecords(archiveUrl, location, period),
    };
}
