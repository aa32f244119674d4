// Shows the question of confirmationStore. The app mounts one.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveRequest, useConfirmationStore } from '../../context/confirmationStore';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';

function cancelRequest() {
    resolveRequest(null);
}

export function ConfirmationSheet() {
    const { t } = useTranslation();
    const request = useConfirmationStore((state) => state.request);

    useEffect(() => cancelRequest, []);

    if (!request) {
        return null;
    }
    const buttons = (
        <>
            {request.choices.map(({ value, label, variant }) => (
                <ActionButton
                    key={label}
                    label={label}
                    variant={variant}
                    onPress={() => resolveRequest(value)}
                />
            ))}
            <ActionButton
                variant="secondary"
                label={request.cancelLabel ?? t('common.cancel')}
                onPress={cancelRequest}
            />
        </>
    );
    return (
        <BottomSheet title={request.title} footer={buttons} onDismiss={cancelRequest}>
            <AppText tone="neutral">{request.message}</AppText>
        </BottomSheet>
    );
}
