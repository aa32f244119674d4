// A short form in a bottom sheet. It asks before it drops typed input.
import { useTranslation } from 'react-i18next';

import { ActionButton, BottomSheet } from '../ds';
import { FormFooter } from './FormFooter';

/**
 * `hasCancelButton` puts Cancel lowest, where the screen's own button was, so that a double tap on
 * that button cannot submit the sheet unseen.
 */
export function FormSheet({ form, submitLabel, hasCancelButton, onDismiss, ...props }) {
    const { t } = useTranslation();

    async function dismissIfConfirmed() {
        if (await form.confirmDiscard()) {
            onDismiss();
        }
    }

    const footer = (
        <>
            <FormFooter form={form} label={submitLabel} />
            {hasCancelButton ? (
                <ActionButton
                    variant="secondary"
                    label={t('common.cancel')}
                    onPress={dismissIfConfirmed}
                />
            ) : null}
        </>
    );
    return <BottomSheet keepsKeyboard footer={footer} onDismiss={dismissIfConfirmed} {...props} />;
}
