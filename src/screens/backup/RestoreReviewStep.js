// Shows what the backup holds beside what it would replace, and restores it.
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconBadge, InlineAlert, ListRow, ListSection, ScreenLayout } from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { showSuccessToast } from '../../utils/toasts';
import { useRelaunch } from '../ledger/RelaunchContext';
import { ActionFooter } from './ActionFooter';
import { CurrentLedgerSections } from './CurrentLedgerSections';
import { LedgerOverview } from './LedgerOverview';
import { useFooterAction } from './useFooterAction';

export function RestoreReviewStep({ file, inspection, isLedgerLocked }) {
    const { t } = useTranslation();
    const { formatDateTime } = useFormatters();
    const { ledger, restore } = useServices();
    const relaunch = useRelaunch();
    const overviewQuery = useAsyncQuery(ledger.loadLedgerOverview, [], {
        isEnabled: !isLedgerLocked,
    });
    const time = formatDateTime(inspection.createdAt);
    const replacesRecords = !isLedgerLocked && !overviewQuery.data?.isEmpty;

    const getConfirmation = () => ({
        title: t('backup.restore.confirmation.title'),
        message: t('backup.restore.confirmation.message', { time }),
        confirmLabel: t('backup.restore.confirmation.confirm'),
        isDestructive: true,
    });
    const restoreAction = useFooterAction(
        () => restore.restoreBackup(inspection, { isLedgerLocked }),
        {
            getConfirmation: replacesRecords ? getConfirmation : undefined,
            onSuccess: () => {
                showSuccessToast(t('backup.restore.done', { lng: inspection.settings.locale }));
                relaunch();
            },
        },
    );

    // Leaving would hide a failure, and let the user write to a ledger that is being replaced.
    usePreventRemove(restoreAction.isPending, () => {});

    const footer = (
        <ActionFooter
            label={t(
                restoreAction.isPending ? 'backup.restore.restoring' : 'backup.restore.submit',
            )}
            failureTitle={t('backup.restore.failed')}
            failureMessage={restoreAction.failureMessage}
            isBusy={restoreAction.isPending}
            onPress={() => restoreAction.run()}
        />
    );
    return (
        <ScreenLayout title={t('backup.restore.title')} footer={footer}>
            <ListSection>
                <ListRow
                    leading={<IconBadge icon="check" tone="success" />}
                    title={t('backup.restore.madeAt', { time })}
                    subtitle={file.name}
                />
            </ListSection>
            <LedgerOverview
                title={t('backup.overview.inBackup')}
                overview={inspection.overview}
                currency={inspection.settings.currency}
            />
            {isLedgerLocked ? (
                <InlineAlert tone="neutral" icon="archive" message={t('ledger.keptAside')} />
            ) : null}
            {replacesRecords && !overviewQuery.isLoading ? (
                <>
                    <InlineAlert message={t('backup.restore.replacesRecords')} />
                    <CurrentLedgerSections overviewQuery={overviewQuery} />
                </>
            ) : null}
        </ScreenLayout>
    );
}
