// Turns a weather record into text. A missing value shows as a dash or is left out.
import { getWeatherCondition } from '../../domain/weather';
import { joinDetails } from '../../i18n/labels';

const MISSING_VALUE = '–';

export function formatTemperature(celsius) {
    return celsius === null ? MISSING_VALUE : `${Math.round(celsius)}°`.replace('-', '−');
}

export function formatPrecipitation(t, millimetres) {
    return millimetres === null
        ? MISSING_VALUE
        : t('weather.precipitation', { value: millimetres });
}

/** Returns `summary` (`12° / 5° · Light rain`) and `details` (`3.2 mm · wind 24 km/h`). */
export function describeWeather(t, record) {
    const { precipitationMm, maxWindSpeedKmh } = record;
    const condition = getWeatherCondition(record.weatherCode);
    const temperatures = [record.maxTemperatureCelsius, record.minTemperatureCelsius];
    return {
        summary: joinDetails(
            temperatures.map(formatTemperature).join(' / '),
            condition && t(`weather.conditions.${condition}`),
        ),
        details: joinDetails(
            precipitationMm !== null && formatPrecipitation(t, precipitationMm),
            maxWindSpeedKmh !== null && t('weather.wind', { value: Math.round(maxWindSpeedKmh) }),
        ),
    };
}
