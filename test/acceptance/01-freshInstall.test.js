import { screen } from '@testing-library/react-native';

import { createTestAdapters } from '../support/createLedger';
import { renderApp } from '../support/renderApp';

it('shows a balance of 0.00 and both first-use prompts on a fresh install', async () => {
    await renderApp({ adapters: createTestAdapters() });

    expect(await screen.findByText('₺0.00')).toBeOnTheScreen();
    expect(screen.getByText('Create your first site')).toBeOnTheScreen();
    expect(screen.getByText('Add your first worker')).toBeOnTheScreen();
});
