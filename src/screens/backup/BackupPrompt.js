// Home's quiet prompt, shown when records have changed and no backup was made for 14 days.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListSection } from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { BackupStatusRow } from './BackupStatusRow';

export function BackupPrompt() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: status } = useAsyncQuery(useServices().backup.loadBackupStatus);
    if (!status?.isDue) {
        return null;
    }
    return (
        <ListSection>
            <BackupStatusRow
                hasChevron
                status={status}
                title={t('backup.prompt')}
                onPress={() => navigation.navigate('Backup')}
            />
        </ListSection>
    );
}
