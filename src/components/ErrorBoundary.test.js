import { screen } from '@testing-library/react-native';

import { createLedger } from '../../test/support/createLedger';
import { renderApp, tap } from '../../test/support/renderApp';

function FailingDatePicker() {
    throw new Error('render failed');
}

async function causeRenderError() {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { adapters } = await createLedger();
    await renderApp({ adapters: { ...adapters, DatePicker: FailingDatePicker } });
    await tap('Create your first site');
    await tap(/^Start date:/);
}

afterEach(() => console.error.mockRestore());

it('shows a message in place of a screen that fails to render', async () => {
    await causeRenderError();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('returns to Home on Try again', async () => {
    await causeRenderError();

    await tap('Try again');

    expect(await screen.findByText('Cash balance')).toBeOnTheScreen();
});
