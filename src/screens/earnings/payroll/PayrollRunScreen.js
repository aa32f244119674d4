// Payday: settles and pays the whole crew for one period.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
    EmptyView,
    FilterBar,
    NoMatchesView,
    OptionChip,
    PeriodChip,
    QueryView,
    ScreenLayout,
} from '../../../components/ds';
import { useToday } from '../../../context/RuntimeContext';
import { useSiteOptions } from '../../../hooks/useOptions';
import { FuturePeriodView } from '../FuturePeriodView';
import { PayrollConfirmationSheet } from './PayrollConfirmationSheet';
import { PayrollFooter } from './PayrollFooter';
import { createPayrollLines } from './payrollLines';
import { PayrollLineSheet } from './PayrollLineSheet';
import { PayrollList } from './PayrollList';
import { usePayrollEdits } from './usePayrollEdits';
import { usePayrollQuery } from './usePayrollQuery';

export function PayrollRunScreen({ navigation, route }) {
    const { t } = useTranslation();
    const today = useToday();
    const { period: chosenPeriod, siteId = null } = route.params ?? {};
    const isFuture = chosenPeriod?.from > today;
    const query = usePayrollQuery({ period: chosenPeriod, siteId, isEnabled: !isFuture });
    const siteOptions = useSiteOptions({ selectedId: siteId });
    const { edits, editLines, resetSavedLines, discardEdits } = usePayrollEdits();
    const [editedWorkerId, setEditedWorkerId] = useState(null);
    const [isConfirming, setIsConfirming] = useState(false);

    const { period } = query;
    const lines = createPayrollLines(query.data?.rows ?? [], edits);
    const selectedLines = lines.filter((line) => line.isSelected);
    const editedLine = lines.find((line) => line.worker.id === editedWorkerId);
    const hasFooter = lines.some((line) => line.isSelected || line.payableMinorUnits > 0);

    const changeSite = (newSiteId) => navigation.setParams({ period, siteId: newSiteId });

    async function changePeriod(newPeriod) {
        if (await discardEdits()) {
            navigation.setParams({ period: newPeriod });
        }
    }

    function finishRun(savedLines) {
        resetSavedLines(savedLines);
        query.markOutdated();
    }

    function showEarnings({ worker }) {
        setEditedWorkerId(null);
        navigation.navigate('Earnings', { workerId: worker.id, period });
    }

    const emptyView = siteId ? (
        <NoMatchesView onClear={() => changeSite(null)} />
    ) : (
        <EmptyView
            icon="check-square"
            title={t('earnings.payroll.empty.title')}
            message={t('earnings.payroll.empty.message')}
            action={{
                label: t('home.takeAttendance'),
                onPress: () => navigation.navigate('DailyAttendance'),
            }}
        />
    );
    const exportAction = {
        icon: 'share',
        label: t('earnings.payroll.export'),
        onPress: () => navigation.navigate('Reports', { type: 'payrollSheet', period, siteId }),
    };
    return (
        <ScreenLayout
            title={t('earnings.payroll.title')}
            isScrollable={false}
            actions={[exportAction]}
            toolbar={
                <FilterBar>
                    <PeriodChip period={period} onChange={changePeriod} />
                    <OptionChip
                        label={t('common.site')}
                        allLabel={t('common.allSites')}
                        options={siteOptions}
                        value={siteId}
                        onChange={changeSite}
                    />
                </FilterBar>
            }
            footer={
                hasFooter ? (
                    <PayrollFooter lines={selectedLines} onPay={() => setIsConfirming(true)} />
                ) : null
            }
        >
            {isFuture ? (
                <FuturePeriodView />
            ) : (
                <QueryView query={query}>
                    {(run) => (
                        <PayrollList
                            run={run}
                            lines={lines}
                            emptyView={emptyView}
                            onSelect={(targets, isSelected) => editLines(targets, { isSelected })}
                            onOpen={(line) =>
                                line.isDone ? showEarnings(line) : setEditedWorkerId(line.worker.id)
                            }
                        />
                    )}
                </QueryView>
            )}
            {editedLine ? (
                <PayrollLineSheet
                    line={editedLine}
                    onApply={(changes) => editLines([editedLine], changes)}
                    onShowEarnings={() => showEarnings(editedLine)}
                    onDismiss={() => setEditedWorkerId(null)}
                />
            ) : null}
            {isConfirming ? (
                <PayrollConfirmationSheet
                    period={period}
                    lines={selectedLines}
                    onChangeMethod={(method) => editLines(selectedLines, { method })}
                    onSaved={finishRun}
                    onDismiss={() => setIsConfirming(false)}
                />
            ) : null}
        </ScreenLayout>
    );
}
