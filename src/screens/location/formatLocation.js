// Formats a location, such as `40.9901° N, 29.0290° E`.

export function formatLocation(t, { latitude, longitude }) {
    const formatDegrees = (value, direction) =>
        t(`location.${direction}`, { degrees: Math.abs(value).toFixed(4) });
    return [
        formatDegrees(latitude, latitude < 0 ? 'south' : 'north'),
        formatDegrees(longitude, longitude < 0 ? 'west' : 'east'),
    ].join(', ');
}
