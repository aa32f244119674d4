// Ledgers whose site has coordinates, and a request that the test completes.
import { createLedgerWithWorker } from './createLedger';

const SITE_LOCATION = { latitude: 40.99, longitude: 29.12 };

export async function createLedgerWithLocation() {
    const ledger = await createLedgerWithWorker();
    await ledger.services.sites.updateSite(ledger.site.id, { location: SITE_LOCATION });
    return ledger;
}

/** Holds calls of `fake[methodName]`. `started` resolves at the first; `release()` resumes all. */
export function suspendCalls(fake, methodName) {
    const method = fake[methodName].bind(fake);
    let release;
    const released = new Promise((resolve) => {
        release = resolve;
    });
    const started = new Promise((resolve) => {
        fake[methodName] = async (...args) => {
            resolve();
            await released;
            return method(...args);
        };
    });
    return { started, release };
}
