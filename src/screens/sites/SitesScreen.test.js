import { screen } from '@testing-library/react-native';

import {
    createLedgerWithWorker,
    createSite,
    saveEntry,
    TODAY,
} from '../../../test/support/createLedger';
import { findControl, renderApp, tap } from '../../../test/support/renderApp';

it('shows a site’s name, status, worker count and cost', async () => {
    const ledger = await createLedgerWithWorker();
    await saveEntry(ledger.services, ledger.worker, TODAY);
    await renderApp(ledger);

    await tap('Sites');

    expect(await findControl(/^Çamlık/)).toHaveTextContent(/^ÇamlıkActive · 1 worker₺1,000/);
});

it('lists archived sites last, under their own title', async () => {
    const ledger = await createLedgerWithWorker();
    await createSite(ledger.services, { name: 'Ada', status: 'archived' });
    await renderApp(ledger);

    await tap('Sites');

    const texts = screen.getAllByText(/^(Çamlık|Archive|Ada)$/).map((text) => text.props.children);
    expect(texts).toEqual(['Çamlık', 'Archive', 'Ada']);
});
