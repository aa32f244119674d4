// Asks before the user leaves unsaved input, by the header, a swipe or Android's back button.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../context/confirmationStore';

/**
 * Returns `allowLeave()`, to call after a save and before navigating, and `confirmDiscard()`, which
 * resolves true if the input may be dropped in another way, such as by a change of date.
 */
export function useDiscardGuard(isDirty) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isLeaveAllowed = useRef(false);

    async function confirmDiscard() {
        return (
            !isDirty ||
            requestConfirmation({
                title: t('common.discard.title'),
                message: t('common.discard.message'),
                confirmLabel: t('common.discard.confirm'),
                cancelLabel: t('common.discard.cancel'),
                isDestructive: true,
            })
        );
    }

    usePreventRemove(isDirty, async ({ data }) => {
        if (isLeaveAllowed.current || (await confirmDiscard())) {
            navigation.dispatch(data.action);
        }
    });

    function allowLeave() {
        isLeaveAllowed.current = true;
    }

    return { allowLeave, confirmDiscard };
}
