import { getTranslator } from '../../i18n';
import { describeWeather, formatTemperature } from './describeWeather';

const WMO_CODES = [
    0, 1, 2, 3, 45, 48, 51, 53, 55, 56, 57, 61, 63, 65, 66, 67, 71, 73, 75, 77, 80, 81, 82, 85, 86,
    95, 96, 99,
];
const RECORD = {
    weatherCode: 61,
    maxTemperatureCelsius: 12.4,
    minTemperatureCelsius: 5.1,
    precipitationMm: 3.2,
    maxWindSpeedKmh: 24,
};

it('describes a record in Turkish with a decimal comma', () => {
    expect(describeWeather(getTranslator('tr'), RECORD)).toEqual({
        summary: '12° / 5° · Hafif yağmur',
        details: '3,2 mm · rüzgâr 24 km/sa',
    });
});

it('never shows a missing value as zero', () => {
    const record = { ...RECORD, minTemperatureCelsius: null, precipitationMm: null };

    expect(describeWeather(getTranslator('en'), record)).toEqual({
        summary: '12° / – · Light rain',
        details: 'wind 24 km/h',
    });
});

it('leaves out the condition of an unknown code', () => {
    const { summary } = describeWeather(getTranslator('en'), { ...RECORD, weatherCode: 42 });

    expect(summary).toBe('12° / 5°');
});

it.each(['en', 'tr'])('names the condition of every WMO code in %s', (locale) => {
    const isNamed = (weatherCode) =>
        / · \p{Lu}/u.test(
            describeWeather(getTranslator(locale), { ...RECORD, weatherCode }).summary,
        );

    expect(WMO_CODES.filter((code) => !isNamed(code))).toEqual([]);
});

it.each([
    [-0.3, '0°'],
    [-4.6, '−5°'],
])('formats %d °C as %s', (celsius, expected) => {
    expect(formatTemperature(celsius)).toBe(expected);
});
