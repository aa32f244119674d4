// A form's save button, below the reason why the last attempt failed.
import { useTranslation } from 'react-i18next';

import { ActionButton, InlineAlert } from '../ds';

export function FormFooter({ form, label, variant }) {
    const { t } = useTranslation();
    return (
        <>
            {form.failureMessage ? (
                <InlineAlert
                    tone="danger"
                    title={t('common.notSaved')}
                    message={form.failureMessage}
                />
            ) : null}
            <ActionButton
                label={label ?? t('common.save')}
                variant={variant}
                isBusy={form.isSaving}
                onPress={form.submit}
            />
        </>
    );
}
