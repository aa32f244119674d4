// Arranges a crew, opens the attendance screens and reads back what they stored.
import { createLedgerWithWorker, createSite, createWorker, TODAY } from './createLedger';
import { pickDate, renderApp, tap } from './renderApp';

/** Returns a ledger with Ali (`worker`) and Cem (`coworker`) at Çamlık, and Gebze (`otherSite`). */
export async function createLedgerWithCrew(workerValues) {
    const ledger = await createLedgerWithWorker(workerValues);
    const { services, site } = ledger;
    return {
        ...ledger,
        coworker: await createWorker(services, { name: 'Cem', defaultSiteId: site.id }),
        otherSite: await createSite(services, { name: 'Gebze' }),
    };
}

export async function openDailyAttendance(ledger, date) {
    await renderApp(ledger);
    await tap('Take attendance');
    if (date) {
        await pickDate('Today', date);
    }
}

export async function openAttendanceTable(ledger) {
    await renderApp(ledger);
    await tap('Month table');
}

export async function chooseSite(siteName) {
    await tap(/^Site:/);
    await tap(siteName);
}

/** Returns the worker's entries on `date`, by site name. */
export async function listStoredEntries({ services }, worker, date = TODAY) {
    return (await services.attendance.loadWorkerDay({ workerId: worker.id, date })).entries;
}
