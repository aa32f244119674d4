// Shown when the ledger cannot be opened: the cause, Retry, and the ways to go on without it.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionButton, EmptyView, ListRow, ListSection, ScreenLayout } from '../../components/ds';
import { useErrorDescriber } from '../../hooks/useErrorDescriber';
import { useRelaunch } from './RelaunchContext';

// Here the ledger is intact and the app is at fault, so another ledger would not help.
const APP_UPDATE_CODES = ['LEDGER_TOO_NEW', 'CIPHER_MISSING'];

export function LedgerLockedScreen({ error }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const describeError = useErrorDescriber();
    const relaunch = useRelaunch();
    const needsAppUpdate = APP_UPDATE_CODES.includes(error.code);
    return (
        <ScreenLayout
            title={t('common.appName')}
            footer={<ActionButton label={t('ledger.retry')} onPress={relaunch} />}
        >
            <EmptyView
                icon={needsAppUpdate ? 'download-cloud' : 'lock'}
                title={t(needsAppUpdate ? 'ledger.updateTitle' : 'ledger.lockedTitle')}
                message={describeError(error)}
            />
            {needsAppUpdate ? null : (
                <ListSection title={t('ledger.recovery')} caption={t('ledger.keptAside')}>
                    <ListRow
                        hasChevron
                        icon="download"
                        label={t('backup.restore.title')}
                        title={t('backup.restore.title')}
                        subtitle={t('ledger.restoreDetail')}
                        onPress={() => navigation.navigate('Restore', { isLedgerLocked: true })}
                    />
                    <ListRow
                        hasChevron
                        icon="file-plus"
                        label={t('ledger.newLedger.title')}
                        title={t('ledger.newLedger.title')}
                        subtitle={t('ledger.newLedger.detail')}
                        onPress={() => navigation.navigate('NewLedger')}
                    />
                </ListSection>
            )}
        </ScreenLayout>
    );
}
