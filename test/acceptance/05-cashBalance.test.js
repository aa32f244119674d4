import { screen } from '@testing-library/react-native';

import { createLedgerWithWorker } from '../support/createLedger';
import { renderApp, tap, typeText } from '../support/renderApp';

async function addTransaction(typeLabel, amountText, workerName) {
    await tap('Add transaction');
    await tap(typeLabel);
    if (workerName) {
        await tap(workerName);
    }
    await typeText('Amount', amountText);
    await tap('Save');
}

it('shows a balance of 3000.00 after income 5000, expense 1200 and advance 800', async () => {
    await renderApp(await createLedgerWithWorker());

    await addTransaction('Income', '5000');
    await addTransaction('Expense', '1200');
    await addTransaction('Advance', '800', /Ali/);

    expect(await screen.findByRole('button', { name: /Cash balance/ })).toHaveTextContent(
        /^Cash balance₺3,000\.00/,
    );
});
