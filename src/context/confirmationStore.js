// The pending question to the user. ConfirmationSheet shows it.
import { create } from 'zustand';

export const useConfirmationStore = create(() => ({ request: null }));

/** Closes the pending request, if any, with `value`. */
export function resolveRequest(value) {
    const { request } = useConfirmationStore.getState();
    useConfirmationStore.setState({ request: null });
    request?.resolve(value);
}

/**
 * Asks `{ title, message, choices: [{ value, label, variant }], cancelLabel }`. Resolves with the
 * chosen value, or with null if the user cancels.
 */
export function requestChoice(options) {
    resolveRequest(null);
    return new Promise((resolve) => {
        useConfirmationStore.setState({ request: { ...options, resolve } });
    });
}

/** Asks `{ title, message, confirmLabel, cancelLabel, isDestructive }`. Resolves with a boolean. */
export async function requestConfirmation({ confirmLabel, isDestructive, ...options }) {
    const variant = isDestructive ? 'destructive' : 'primary';
    const choices = [{ value: true, label: confirmLabel, variant }];
    return (await requestChoice({ ...options, choices })) === true;
}
