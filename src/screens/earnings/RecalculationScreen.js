// Shows a period's wages as saved and as repriced, and then reprices them.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
    ActionButton,
    EmptyView,
    FilterBar,
    InlineAlert,
    ListSection,
    PeriodChip,
    QueryView,
    ScreenLayout,
    ToggleRow,
} from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { getRateLabel } from '../../i18n/labels';
import { showSuccessToast } from '../../utils/toasts';
import { AmountRow } from './AmountRow';

export function RecalculationScreen({ navigation, route }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const services = useServices();
    const { workerId } = route.params;
    const [period, setPeriod] = useState(route.params.period);
    const [appliesCurrentTerms, setAppliesCurrentTerms] = useState(false);
    const request = { workerId, period, appliesCurrentTerms };
    const query = useAsyncQuery(
        async () => ({
            worker: await services.workers.getWorker(workerId),
            ...(await services.payTerms.previewRecalculation(request)),
        }),
        [request],
        { keepsPreviousData: true },
    );
    const recalculateAction = useAsyncAction(
        (_input, writeOptions) => services.payTerms.recalculatePeriod(request, writeOptions),
        {
            onSuccess: () => {
                showSuccessToast(t('earnings.recalculation.done'));
                navigation.goBack();
            },
        },
    );

    function changePeriod(newPeriod) {
        setPeriod(newPeriod);
        setAppliesCurrentTerms(false);
    }

    function renderPreview(preview) {
        const { worker, currentTerms, entryCount, changedEntryCount } = preview;
        if (entryCount === 0) {
            return (
                <EmptyView
                    icon="calendar"
                    title={t('earnings.recalculation.empty.title')}
                    message={t('earnings.recalculation.empty.message', { workerName: worker.name })}
                />
            );
        }
        const differenceMinorUnits = preview.newWagesMinorUnits - preview.oldWagesMinorUnits;
        return (
            <>
                <ListSection title={worker.name} caption={t('earnings.recalculation.caption')}>
                    <AmountRow
                        title={t('earnings.recalculation.oldWages')}
                        minorUnits={preview.oldWagesMinorUnits}
                    />
                    <AmountRow
                        title={t('earnings.recalculation.newWages')}
                        minorUnits={preview.newWagesMinorUnits}
                    />
                    <AmountRow
                        isTotal
                        title={t('earnings.recalculation.difference')}
                        subtitle={t('earnings.recalculation.changedEntries', {
                            changedEntryCount,
                            count: entryCount,
                        })}
                        minorUnits={differenceMinorUnits}
                        value={formatters.formatSignedMoney(differenceMinorUnits)}
                    />
                </ListSection>
                {preview.canApplyCurrentTerms ? (
                    <ListSection>
                        <ToggleRow
                            title={t('earnings.recalculation.applyCurrentTerms', {
                                date: formatters.formatDay(period.from),
                            })}
                            subtitle={t('earnings.recalculation.currentTerms', {
                                rate: getRateLabel(t, formatters, currentTerms),
                                date: formatters.formatDay(currentTerms.effectiveFrom),
                            })}
                            isOn={appliesCurrentTerms}
                            onChange={setAppliesCurrentTerms}
                        />
                    </ListSection>
                ) : null}
                {changedEntryCount === 0 ? (
                    <InlineAlert tone="success" message={t('earnings.recalculation.unchanged')} />
                ) : null}
            </>
        );
    }

    return (
        <ScreenLayout
            title={t('earnings.recalculation.title')}
            toolbar={
                <FilterBar>
                    <PeriodChip period={period} onChange={changePeriod} />
                </FilterBar>
            }
            footer={
                <ActionButton
                    label={t('earnings.recalculation.submit')}
                    isBusy={recalculateAction.isPending}
                    isDisabled={query.isLoading || !query.data?.changedEntryCount}
                    onPress={recalculateAction.run}
                />
            }
        >
            <QueryView query={query}>{renderPreview}</QueryView>
        </ScreenLayout>
    );
}
