import { waitFor } from '@testing-library/react-native';

import { flushUpdates } from './renderApp';

/** Resolves with the first item that the app hands to the share sheet. */
export async function waitUntilShared({ shareSheet }) {
    await waitFor(() => expect(shareSheet.sharedItems).toHaveLength(1), { timeout: 40_000 });
    await flushUpdates();
    return shareSheet.sharedItems[0];
}
