// Opens the encrypted ledger with the key in the keychain.
import { prepareConnection } from '../database/prepareConnection';
import { LedgerError } from '../domain/errors';

async function callKeyStore(operation) {
    try {
        return await operation();
    } catch (error) {
        throw new LedgerError('KEYCHAIN_UNAVAILABLE', error.message);
    }
}

/** Creates a key only if there is neither a key nor a ledger file that needs the old one. */
async function getOrCreateKey({ keyStore, ledgerFile, idGenerator }) {
    const storedKey = await callKeyStore(() => keyStore.getKey());
    if (storedKey) {
        return storedKey;
    }
    if (await ledgerFile.checkExists()) {
        throw new LedgerError('KEY_MISSING', 'the ledger file exists and the keychain has no key');
    }
    const key = idGenerator.generateKey();
    await callKeyStore(() => keyStore.setKey(key));
    if ((await callKeyStore(() => keyStore.getKey())) !== key) {
        throw new LedgerError('KEYCHAIN_UNAVAILABLE', 'the key read back differs from the key set');
    }
    return key;
}

/** Does nothing if the ledger is open. A failure leaves the ledger file as it was. */
export function openLedger(context) {
    const createDriver = async () => context.ledgerFile.openDriver(await getOrCreateKey(context));
    return context.database.open(createDriver, prepareConnection);
}
