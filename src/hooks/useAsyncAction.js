// Runs a user's action once at a time, asks what the ledger needs asked, and shows any failure.
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../context/confirmationStore';
import { useServices, useSettings } from '../context/RuntimeContext';
import { LedgerWarning } from '../domain/errors';
import { describeError } from '../i18n/describeError';
import { showErrorToast } from '../utils/toasts';

const CANCELLED = Symbol('cancelled');

/**
 * Returns `{ run(input), isPending }`. `run` calls `action(input, writeOptions)`, which passes
 * `writeOptions` on to the service. After the user accepts a warning or reopens a paid settlement,
 * `action` runs again.
 *
 * Options: `getConfirmation(input)` returns a request for requestConfirmation; `onSuccess(result,
 * input)`; `onError(error)`, which replaces the error toast titled `failureTitleKey`.
 */
export function useAsyncAction(action, options = {}) {
    const { getConfirmation, onSuccess, onError, failureTitleKey = 'common.notSaved' } = options;
    const { t } = useTranslation();
    const { currency } = useSettings();
    const services = useServices();
    const isRunning = useRef(false);
    const [isPending, setIsPending] = useState(false);

    function confirmPrompt(keyPrefix, parameters) {
        return requestConfirmation({
            title: t(`${keyPrefix}.title`),
            message: t(`${keyPrefix}.message`, { ...parameters, currency }),
            confirmLabel: t(`${keyPrefix}.confirm`),
        });
    }

    async function runWithPrompts(input, acceptedWarnings) {
        try {
            return await action(input, { acceptedWarnings });
        } catch (error) {
            if (error instanceof LedgerWarning) {
                const isAccepted = await confirmPrompt(`warnings.${error.code}`, error.parameters);
                return isAccepted
                    ? runWithPrompts(input, [...acceptedWarnings, error.code])
                    : CANCELLED;
            }
            if (error.code !== 'PERIOD_LOCKED') {
                throw error;
            }
            if (!(await confirmPrompt('common.reopen', error.parameters))) {
                return CANCELLED;
            }
            await services.settlements.reopenSettlement(error.parameters.settlementId);
            return runWithPrompts(input, acceptedWarnings);
        }
    }

    async function run(input) {
        // A ref, because a second tap can arrive before React renders `isPending`.
        if (isRunning.current) {
            return;
        }
        isRunning.current = true;
        try {
            if (getConfirmation && !(await requestConfirmation(getConfirmation(input)))) {
                return;
            }
            setIsPending(true);
            const result = await runWithPrompts(input, []);
            if (result !== CANCELLED) {
                onSuccess?.(result, input);
            }
        } catch (error) {
            if (onError) {
                onError(error);
            } else {
                showErrorToast(t(failureTitleKey), describeError(t, error, currency));
            }
        } finally {
            isRunning.current = false;
            setIsPending(false);
        }
    }

    return { run, isPending };
}
