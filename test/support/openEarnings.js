// Launches the app and opens the earnings of the ledger's `worker` for last month, March.
import { renderApp, tap } from './renderApp';

export async function openEarnings(ledger) {
    await renderApp(ledger);
    await tap('Earnings');
    await tap(ledger.worker.name);
    await tap(/^Period:/);
    await tap('Last month');
}
