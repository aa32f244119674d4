// The phone's position, for the site form.
import { roundLocation } from '../domain/mapCamera';

/** Throws LOCATION_DENIED, LOCATION_UNAVAILABLE or LOCATION_TIMEOUT. */
export async function getCurrentLocation({ locationSource }) {
    return roundLocation(await locationSource.getCurrentLocation());
}
