// Shown when the ledger cannot be opened.
import { useTranslation } from 'react-i18next';

import { ActionButton, EmptyView, ScreenLayout } from '../../components/ds';
import { useErrorDescriber } from '../../hooks/useErrorDescriber';

export function LedgerLockedScreen({ error, onRetry }) {
    const { t } = useTranslation();
    const describeError = useErrorDescriber();
    return (
        <ScreenLayout
            title={t('common.appName')}
            footer={<ActionButton label={t('ledger.retry')} onPress={onRetry} />}
        >
            <EmptyView icon="lock" title={t('ledger.lockedTitle')} message={describeError(error)} />
        </ScreenLayout>
    );
}
