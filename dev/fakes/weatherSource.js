export function createFakeWeatherSource() {
    return {};
}
