// When the last backup was made, and whether records have changed since.
import { useTranslation } from 'react-i18next';

import { IconBadge, ListRow } from '../../components/ds';
import { useFormatters } from '../../hooks/useFormatters';

/** `status` comes from loadBackupStatus. Other props go to ListRow. */
export function BackupStatusRow({ status, title, ...props }) {
    const { t } = useTranslation();
    const { formatDateTime } = useFormatters();
    const { lastBackupAt, hasChanges } = status;
    const isCurrent = lastBackupAt !== null && !hasChanges;
    const subtitle =
        lastBackupAt === null
            ? t('backup.status.never')
            : t(hasChanges ? 'backup.status.outdated' : 'backup.status.current', {
                  time: formatDateTime(lastBackupAt),
              });
    return (
        <ListRow
            label={title}
            leading={
                <IconBadge
                    icon={isCurrent ? 'check' : 'shield'}
                    tone={isCurrent ? 'success' : 'warning'}
                />
            }
            title={title}
            subtitle={subtitle}
            {...props}
        />
    );
}
