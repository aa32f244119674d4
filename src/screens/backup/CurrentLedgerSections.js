// What would be lost with the ledger on this phone, and the offer to back it up first.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListSection, QueryView } from '../../components/ds';
import { useServices, useSettings } from '../../context/RuntimeContext';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { BackupStatusRow } from './BackupStatusRow';
import { LedgerOverview } from './LedgerOverview';

/** `overviewQuery` loads loadLedgerOverview. An empty ledger shows nothing. */
export function CurrentLedgerSections({ overviewQuery }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { currency } = useSettings();
    const statusQuery = useAsyncQuery(useServices().backup.loadBackupStatus);
    if (overviewQuery.data?.isEmpty) {
        return null;
    }
    return (
        <QueryView query={overviewQuery}>
            {(overview) => (
                <>
                    <LedgerOverview
                        title={t('backup.overview.onThisPhone')}
                        overview={overview}
                        currency={currency}
                    />
                    <QueryView query={statusQuery}>
                        {(status) => (
                            <ListSection>
                                <BackupStatusRow
                                    hasChevron
                                    status={status}
                                    title={t('backup.backUpFirst')}
                                    onPress={() => navigation.navigate('Backup')}
                                />
                            </ListSection>
                        )}
                    </QueryView>
                </>
            )}
        </QueryView>
    );
}
