// A GPS receiver in Kadıköy.
import { LedgerError } from '../../src/domain/errors';

const ERROR_CODES = {
    denied: 'LOCATION_DENIED',
    unavailable: 'LOCATION_UNAVAILABLE',
    timeout: 'LOCATION_TIMEOUT',
};

export function createFakeLocationSource() {
    return {
        modes: ['granted', ...Object.keys(ERROR_CODES)],
        mode: 'granted',

        async getCurrentLocation() {
            if (this.mode !== 'granted') {
                throw new LedgerError(ERROR_CODES[this.mode], `mode=${this.mode}`);
            }
            return { latitude: 40.9901234, longitude: 29.0290456 };
        },
    };
}
