export function DayWeather() {
    return null;
}
