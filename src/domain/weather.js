// Rules for a weather record: `{ date, ...WEATHER_FIELDS }`, in which any field can be null.
import { toDateString } from './dates';

export const WEATHER_FIELDS = [
    'weatherCode',
    'maxTemperatureCelsius',
    'minTemperatureCelsius',
    'precipitationMm',
    'maxWindSpeedKmh',
];

const FORECAST_MAX_AGE_MS = 60 * 60 * 1000;

const WMO_CODES_BY_CONDITION = {
    clear: [0, 1],
    partlyCloudy: [2],
    overcast: [3],
    fog: [45, 48],
    drizzle: [51, 53, 55],
    freezingRain: [56, 57, 66, 67],
    lightRain: [61],
    rain: [63],
    heavyRain: [65, 82],
    showers: [80, 81],
    snow: [71, 73, 77, 85],
    heavySnow: [75, 86],
    thunderstorm: [95],
    hail: [96, 99],
};

/** Returns the condition of a WMO code, or null if `weatherCode` is null or unknown. */
export function getWeatherCondition(weatherCode) {
    const conditions = Object.keys(WMO_CODES_BY_CONDITION);
    return conditions.find((name) => WMO_CODES_BY_CONDITION[name].includes(weatherCode)) ?? null;
}

export function hasAnyWeatherValue(record) {
    return WEATHER_FIELDS.some((field) => record[field] !== null);
}

export function hasAllWeatherValues(record) {
    return WEATHER_FIELDS.every((field) => record[field] !== null);
}

/**
 * A record fetched after its day ended is final. Any other is a forecast, which expires after
 * FORECAST_MAX_AGE_MS or when its day ends.
 */
export function isWeatherFresh({ date, weatherFetchedAt }, now) {
    if (date < toDateString(now)) {
        return toDateString(new Date(weatherFetchedAt)) > date;
    }
    return Math.abs(now - weatherFetchedAt) < FORECAST_MAX_AGE_MS;
}
