// Asks for the passphrase twice, and writes the backup file.
import { useTranslation } from 'react-i18next';

import { InlineAlert, ListSection, QueryView, ScreenLayout } from '../../components/ds';
import { FormCard, FormFooter } from '../../components/form';
import { useServices } from '../../context/RuntimeContext';
import { backupFormSchema } from '../../domain/schemas/backup';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useSaveForm } from '../../hooks/useSaveForm';
import { BackupStatusRow } from './BackupStatusRow';
import { FormPassphraseInput } from './FormPassphraseInput';

export function BackupFormStep({ onCreated }) {
    const { t } = useTranslation();
    const { createBackup, loadBackupStatus } = useServices().backup;
    const statusQuery = useAsyncQuery(loadBackupStatus);
    const form = useSaveForm({
        schema: backupFormSchema,
        defaultValues: { passphrase: '', repeatedPassphrase: '' },
        save: createBackup,
        onSaved: onCreated,
    });
    const submitLabel = t(form.isSaving ? 'backup.form.creating' : 'backup.form.create');
    return (
        <ScreenLayout
            title={t('backup.title')}
            footer={<FormFooter form={form} label={submitLabel} />}
        >
            <QueryView query={statusQuery}>
                {(status) => (
                    <ListSection caption={t('backup.form.explanation')}>
                        <BackupStatusRow status={status} title={t('backup.status.title')} />
                    </ListSection>
                )}
            </QueryView>
            <InlineAlert
                icon="key"
                title={t('backup.form.warningTitle')}
                message={t('backup.form.warning')}
            />
            <FormCard>
                <FormPassphraseInput
                    form={form}
                    name="passphrase"
                    label={t('backup.passphrase')}
                    hint={t('backup.form.passphraseHint')}
                    nextField="repeatedPassphrase"
                />
                <FormPassphraseInput
                    form={form}
                    name="repeatedPassphrase"
                    label={t('backup.form.repeatedPassphrase')}
                    onSubmitEditing={form.submit}
                />
            </FormCard>
        </ScreenLayout>
    );
}
