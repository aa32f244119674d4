import { screen } from '@testing-library/react-native';

import {
    addCash,
    createLedgerWithWorker,
    createSite,
    createWorker,
    saveEntry,
    TODAY,
} from '../../../test/support/createLedger';
import { findControl, renderApp, tap } from '../../../test/support/renderApp';

const OPENING_CASH_PROMPT = 'Enter your opening cash';

describe('the opening cash prompt', () => {
    it('stays after the first site and worker are created', async () => {
        await renderApp(await createLedgerWithWorker());

        await tap(OPENING_CASH_PROMPT);

        expect(await screen.findByRole('heading', { name: 'Opening cash' })).toBeOnTheScreen();
    });

    it('ends with the first cash transaction', async () => {
        const ledger = await createLedgerWithWorker();
        await addCash(ledger.services, 'income', 100_000);

        await renderApp(ledger);

        await findControl('Take attendance');
        expect(screen.queryByText(OPENING_CASH_PROMPT)).toBeNull();
    });

    it('ends with the first cost', async () => {
        const ledger = await createLedgerWithWorker();
        await saveEntry(ledger.services, ledger.worker, TODAY);

        await renderApp(ledger);

        await findControl('Take attendance');
        expect(screen.queryByText(OPENING_CASH_PROMPT)).toBeNull();
    });
});

describe('Take attendance', () => {
    async function createLedgerWithMarkedSite() {
        const ledger = await createLedgerWithWorker();
        await saveEntry(ledger.services, ledger.worker, TODAY);
        return { ...ledger, otherSite: await createSite(ledger.services, { name: 'Gebze' }) };
    }

    it('opens the next unmarked site after one is marked', async () => {
        const ledger = await createLedgerWithMarkedSite();
        await createWorker(ledger.services, { name: 'Cem', defaultSiteId: ledger.otherSite.id });
        await renderApp(ledger);

        await tap('Take attendance');

        expect(await findControl('Site: Gebze')).toBeOnTheScreen();
    });

    it('skips an unmarked site that has no crew', async () => {
        await renderApp(await createLedgerWithMarkedSite());

        await tap('Take attendance');

        expect(await findControl('Site: Çamlık')).toBeOnTheScreen();
    });
});
