// The phone's position. The library asks for the permission at the first request.
import Geolocation from '@react-native-community/geolocation';

import { LedgerError } from '../domain/errors';

const ERROR_CODES = { 1: 'LOCATION_DENIED', 2: 'LOCATION_UNAVAILABLE', 3: 'LOCATION_TIMEOUT' };
const TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 60_000;

function requestPosition(enableHighAccuracy) {
    return new Promise((resolve, reject) => {
        Geolocation.getCurrentPosition(
            ({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
            ({ code, message }) => reject(new LedgerError(ERROR_CODES[code], message)),
            { enableHighAccuracy, timeout: TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
        );
    });
}

export const locationSource = {
    /** Resolves with `{ latitude, longitude }`, or rejects with one of ERROR_CODES. */
    async getCurrentLocation() {
        try {
            return await requestPosition(true);
        } catch (error) {
            if (error.code === 'LOCATION_DENIED') {
                throw error;
            }
            // GPS is unavailable with an approximate-only grant, and times out indoors.
            return requestPosition(false);
        }
    },
};
