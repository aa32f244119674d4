// The icon of a WMO weather code.
import { FeatherIcon } from '../../components/ds';
import { getWeatherCondition } from '../../domain/weather';
import { TONES } from '../../theme/tokens';

const CLOUD_ICON = { name: 'cloud', color: TONES.neutral.text };
const RAIN_ICON = { name: 'cloud-rain', color: TONES.info.text };
const LIGHT_RAIN_ICON = { name: 'cloud-drizzle', color: TONES.info.text };
const SNOW_ICON = { name: 'cloud-snow', color: TONES.info.text };
const STORM_ICON = { name: 'cloud-lightning', color: TONES.danger.text };
const UNKNOWN_ICON = { name: 'thermometer', color: TONES.neutral.text };

const ICONS_BY_CONDITION = {
    clear: { name: 'sun', color: TONES.warning.text },
    partlyCloudy: CLOUD_ICON,
    overcast: CLOUD_ICON,
    fog: CLOUD_ICON,
    drizzle: LIGHT_RAIN_ICON,
    lightRain: LIGHT_RAIN_ICON,
    rain: RAIN_ICON,
    heavyRain: RAIN_ICON,
    showers: RAIN_ICON,
    freezingRain: SNOW_ICON,
    snow: SNOW_ICON,
    heavySnow: SNOW_ICON,
    thunderstorm: STORM_ICON,
    hail: STORM_ICON,
};

export function WeatherIcon({ weatherCode }) {
    const icon = ICONS_BY_CONDITION[getWeatherCondition(weatherCode)] ?? UNKNOWN_ICON;
    return <FeatherIcon size={24} {...icon} />;
}
