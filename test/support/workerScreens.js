// Opens the worker screens from Home, as a user does.
import { renderApp, tap } from './renderApp';

export async function openWorkerList(ledger) {
    await renderApp(ledger);
    await tap('Workers');
}

/** Opens the profile of the worker named Ali. */
export async function openWorkerProfile(ledger) {
    await openWorkerList(ledger);
    await tap(/^Ali/);
}
