// The frame of a screen that ends the current ledger once the user has typed a word.
import { useTranslation } from 'react-i18next';

import { InlineAlert, ScreenLayout } from '../../components/ds';
import { FormCard, FormTextInput } from '../../components/form';
import { createTypedWordSchema } from '../../domain/schemas/backup';
import { useSaveForm } from '../../hooks/useSaveForm';
import { ActionFooter } from '../backup/ActionFooter';
import { useRelaunch } from './RelaunchContext';

/** `keyPrefix` holds the texts title, warningTitle, warning, word, confirm, failed and done. */
export function TypedConfirmationScreen({ keyPrefix, onConfirm, children }) {
    const { t } = useTranslation();
    const word = t(`${keyPrefix}.word`);
    const form = useSaveForm({
        schema: createTypedWordSchema(word),
        defaultValues: { typedWord: '' },
        save: onConfirm,
        onSaved: useRelaunch(),
        successMessage: t(`${keyPrefix}.done`),
    });
    const footer = (
        <ActionFooter
            variant="destructive"
            label={t(`${keyPrefix}.confirm`)}
            failureTitle={t(`${keyPrefix}.failed`)}
            failureMessage={form.formState.errors.typedWord ? null : form.failureMessage}
            isBusy={form.isSaving}
            onPress={form.submit}
        />
    );
    return (
        <ScreenLayout title={t(`${keyPrefix}.title`)} footer={footer}>
            <InlineAlert
                tone="danger"
                title={t(`${keyPrefix}.warningTitle`)}
                message={t(`${keyPrefix}.warning`)}
            />
            {children}
            <FormCard>
                <FormTextInput
                    form={form}
                    name="typedWord"
                    label={t('ledger.typeWord', { word })}
                    autoCapitalize="characters"
                    autoComplete="off"
                    autoCorrect={false}
                />
            </FormCard>
        </ScreenLayout>
    );
}
