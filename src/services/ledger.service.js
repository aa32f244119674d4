// Opens the encrypted ledger with the key in the keychain.
import { getToday } from '../domain/dates';
import { createLedgerPreparer, listLedgerNames, openCurrentDriver } from './backup/ledgerFiles';
import { getLedgerOverview } from './backup/ledgerOverview';

export async function checkLedgerExists(context) {
    return (await listLedgerNames(context)).length > 0;
}

/** Does nothing if the ledger is open. A failure leaves the ledger file as it was. */
export function openLedger(context) {
    return context.database.open(() => openCurrentDriver(context), createLedgerPreparer(context));
}

export function loadLedgerOverview({ database, clock }) {
    return database.runExclusive((connection) => getLedgerOverview(connection, getToday(clock)));
}
