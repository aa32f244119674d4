// Asks for the picked file's passphrase, and checks the whole file.
import { useTranslation } from 'react-i18next';

import { LinkButton, ListRow, ListSection, ScreenLayout } from '../../components/ds';
import { FormCard } from '../../components/form';
import { useServices } from '../../context/RuntimeContext';
import { restoreSchema } from '../../domain/schemas/backup';
import { useSaveForm } from '../../hooks/useSaveForm';
import { ActionFooter } from './ActionFooter';
import { FormPassphraseInput } from './FormPassphraseInput';

export function RestorePassphraseStep({ file, onChangeFile, onInspected }) {
    const { t } = useTranslation();
    const { inspectBackup } = useServices().restore;
    const form = useSaveForm({
        schema: restoreSchema,
        defaultValues: { passphrase: '' },
        save: ({ passphrase }) => inspectBackup({ path: file.path, passphrase }),
        onSaved: onInspected,
    });
    const footer = (
        <ActionFooter
            label={t(form.isSaving ? 'backup.restore.checking' : 'backup.restore.check')}
            failureTitle={t('backup.restore.notOpened')}
            failureMessage={form.formState.errors.passphrase ? null : form.failureMessage}
            isBusy={form.isSaving}
            onPress={form.submit}
        />
    );
    return (
        <ScreenLayout title={t('backup.restore.title')} footer={footer}>
            <ListSection>
                <ListRow
                    icon="lock"
                    title={file.name}
                    trailing={
                        <LinkButton
                            label={t('backup.restore.changeFile')}
                            isDisabled={form.isSaving}
                            onPress={onChangeFile}
                        />
                    }
                />
            </ListSection>
            <FormCard caption={t('backup.restore.nothingChangesYet')}>
                <FormPassphraseInput
                    autoFocus
                    form={form}
                    name="passphrase"
                    label={t('backup.passphrase')}
                    hint={t('backup.restore.steps.enterPassphrase.detail')}
                    onSubmitEditing={form.submit}
                />
            </FormCard>
        </ScreenLayout>
    );
}
