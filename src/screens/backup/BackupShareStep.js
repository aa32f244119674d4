// The finished file, until it has been shared. The user returns here from a cancelled share sheet.
import { useTranslation } from 'react-i18next';

import { EmptyView, ListRow, ListSection, ScreenLayout } from '../../components/ds';
import { useFormatters } from '../../hooks/useFormatters';
import { ActionFooter } from './ActionFooter';

export function BackupShareStep({ backup, shareAction }) {
    const { t } = useTranslation();
    const { formatDateTime } = useFormatters();
    const footer = (
        <ActionFooter
            icon="share"
            label={t('backup.share.send')}
            failureTitle={t('backup.share.failed')}
            failureMessage={shareAction.failureMessage}
            isBusy={shareAction.isPending}
            onPress={() => shareAction.run(backup)}
        />
    );
    return (
        <ScreenLayout title={t('backup.title')} footer={footer}>
            <EmptyView
                icon="upload-cloud"
                title={t('backup.share.title')}
                message={t('backup.share.message')}
            />
            <ListSection>
                <ListRow
                    icon="lock"
                    title={backup.fileName}
                    subtitle={formatDateTime(backup.createdAt)}
                />
            </ListSection>
        </ScreenLayout>
    );
}
