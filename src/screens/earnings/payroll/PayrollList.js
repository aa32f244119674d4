// The totals and warnings of a payroll run, the workers to pay, and those already settled.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupedList, InlineAlert, MetricsPanel, SectionHeader } from '../../../components/ds';
import { sumBy } from '../../../domain/numbers';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/tokens';
import { MissingAttendanceAlert } from './MissingAttendanceAlert';
import { PayrollRow } from './PayrollRow';

/** `onSelect(lines, isSelected)` changes the selection, and `onOpen(line)` follows a tap on a row. */
export function PayrollList({ run, lines, emptyView, onSelect, onOpen }) {
    const { t } = useTranslation();
    const { formatPeriod, formatShortMoney } = useFormatters();
    const pendingLines = lines.filter((line) => !line.isDone);
    const selectedCount = pendingLines.filter((line) => line.isSelected).length;
    const payableMinorUnits = sumBy(lines, (line) => line.payableMinorUnits);
    const hasScheduledPayments = lines.some((line) => line.scheduledPaymentsMinorUnits > 0);
    const formatTotal = (field) => formatShortMoney(sumBy(lines, (line) => line.totals[field]));
    const metrics = [
        { label: t('earnings.payroll.earned'), value: formatTotal('earnedMinorUnits') },
        { label: t('earnings.lines.advances'), value: formatTotal('advancesMinorUnits') },
        {
            label: t('earnings.lines.payable'),
            value: formatShortMoney(payableMinorUnits),
            tone: 'accent',
        },
    ];
    const selectionAction = {
        label: t(selectedCount > 0 ? 'common.clear' : 'earnings.payroll.selectAll'),
        onPress: () => onSelect(pendingLines, selectedCount === 0),
    };
    const header = (
        <>
            {lines.length > 0 ? <MetricsPanel metrics={metrics} /> : null}
            {lines.length > 0 && payableMinorUnits === 0 ? (
                <InlineAlert
                    tone="success"
                    title={t(
                        `earnings.payroll.${hasScheduledPayments ? 'allScheduled' : 'allPaid'}`,
                    )}
                    message={t('earnings.payroll.nothingLeft', {
                        period: formatPeriod(run.period),
                    })}
                />
            ) : null}
            {run.missingAttendance.length > 0 ? (
                <MissingAttendanceAlert sites={run.missingAttendance} />
            ) : null}
            {pendingLines.length > 0 ? (
                <View style={styles.selection}>
                    <SectionHeader
                        title={t('earnings.payroll.selected', { count: selectedCount })}
                        action={selectionAction}
                    />
                </View>
            ) : null}
        </>
    );
    return (
        <GroupedList
            items={lines}
            getKey={(line) => line.worker.id}
            getSectionTitle={(line) => (line.isDone ? t('earnings.payroll.settled') : null)}
            renderRow={(line) => (
                <PayrollRow
                    line={line}
                    onToggle={() => onSelect([line], !line.isSelected)}
                    onPress={() => onOpen(line)}
                />
            )}
            header={header}
            emptyView={emptyView}
        />
    );
}

const styles = StyleSheet.create({
    // Cancels the gap below the list's header, because this line titles the first group.
    selection: { marginBottom: -SPACING.md, marginTop: SPACING.xs },
});
