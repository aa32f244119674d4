// The day's counts and total, and Save. `day` is undefined while it loads.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton, AppText } from '../../../components/ds';
import { ATTENDANCE_STATUSES } from '../../../domain/constants';
import { summarizeRoster } from '../../../domain/roster';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../i18n/labels';
import { SPACING } from '../../../theme/tokens';
import { selectIsDirty } from '../editor/draftStore';
import { SaveFailureAlert } from '../editor/SaveFailureAlert';
import { useSaveDrafts } from '../editor/useSaveDrafts';

export function DailyFooter({ day, draftStore, onSaved }) {
    const { t } = useTranslation();
    const { formatMoney } = useFormatters();
    const entryDrafts = useStore(draftStore, (state) => state.entryDrafts);
    const isDirty = useStore(draftStore, selectIsDirty);
    const saveAction = useSaveDrafts({ day, draftStore, onSaved });
    const {
        statusCounts = {},
        unmarkedCount = 0,
        totalMinorUnits = null,
    } = day ? summarizeRoster(day, entryDrafts) : {};
    const countsText = joinDetails(
        ...ATTENDANCE_STATUSES.filter((status) => statusCounts[status]).map((status) =>
            t(`attendance.daily.statusCount.${status}`, { count: statusCounts[status] }),
        ),
    );
    return (
        <>
            <SaveFailureAlert draftStore={draftStore} />
            {day?.rows.length === 0 ? null : (
                <View style={styles.totals}>
                    <View style={styles.counts}>
                        {countsText ? (
                            <AppText variant="secondary" style={styles.countsText}>
                                {countsText}
                            </AppText>
                        ) : null}
                        {unmarkedCount > 0 ? (
                            <AppText variant="secondary" tone="warning">
                                {t('home.notMarked', { count: unmarkedCount })}
                            </AppText>
                        ) : null}
                    </View>
                    <AppText isNumeric variant="strong">
                        {totalMinorUnits === null ? '—' : formatMoney(totalMinorUnits)}
                    </AppText>
                </View>
            )}
            <ActionButton
                label={t('attendance.daily.save')}
                isBusy={saveAction.isPending}
                isDisabled={!day || !isDirty}
                onPress={saveAction.run}
            />
        </>
    );
}

const styles = StyleSheet.create({
    totals: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
    counts: { columnGap: SPACING.sm, flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
    countsText: { flexShrink: 1 },
});
