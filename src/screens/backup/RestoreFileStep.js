// Explains a restore, and opens the file picker.
import { useTranslation } from 'react-i18next';

import { EmptyView, ListRow, ListSection, ScreenLayout } from '../../components/ds';
import { ActionFooter } from './ActionFooter';

const STEP_ICONS = { chooseFile: 'file', enterPassphrase: 'key', review: 'check-circle' };

export function RestoreFileStep({ pickAction }) {
    const { t } = useTranslation();
    const footer = (
        <ActionFooter
            label={t('backup.restore.chooseFile')}
            failureTitle={t('backup.restore.fileRefused')}
            failureMessage={pickAction.failureMessage}
            isBusy={pickAction.isPending}
            onPress={() => pickAction.run()}
        />
    );
    return (
        <ScreenLayout title={t('backup.restore.title')} footer={footer}>
            <EmptyView
                icon="download"
                title={t('backup.restore.introTitle')}
                message={t('backup.restore.intro')}
            />
            <ListSection>
                {Object.entries(STEP_ICONS).map(([step, icon]) => (
                    <ListRow
                        key={step}
                        icon={icon}
                        title={t(`backup.restore.steps.${step}.title`)}
                        subtitle={t(`backup.restore.steps.${step}.detail`)}
                    />
                ))}
            </ListSection>
        </ScreenLayout>
    );
}
