// Open-Meteo's two endpoints, the only hosts that the app contacts.
import { createWeatherSource } from './createWeatherSource';

export const weatherSource = createWeatherSource({
    forecastUrl: 'https://api.open-meteo.com/v1/forecast',
    archiveUrl: 'https://archive-api.open-meteo.com/v1/archive',
});
