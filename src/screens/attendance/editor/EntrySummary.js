// A worker's name, hours and live amount.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, FeatherIcon, InitialsBadge } from '../../../components/ds';
import { halveEntry } from '../../../domain/attendance';
import { useFormatters } from '../../../hooks/useFormatters';
import { getRateLabel, joinDetails } from '../../../i18n/labels';
import { COLOR_TOKENS, SPACING } from '../../../theme/tokens';
import { getHoursLabel, getOtherEntryLabel } from './entryLabels';

/** `icon` follows the amount. */
export function EntrySummary({ day, row, editor, icon }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const { draft, amountMinorUnits } = editor;
    const isValid = amountMinorUnits !== null;
    const otherEntries = draft.halvesOtherEntries
        ? row.otherEntries.map(halveEntry)
        : row.otherEntries;
    const details = draft.status
        ? joinDetails(
              isValid && getHoursLabel(t, draft),
              day.projects.find((project) => project.id === draft.projectId)?.name,
              draft.note.trim(),
          )
        : getRateLabel(t, formatters, row.payTerms);
    return (
        <View style={styles.summary}>
            <InitialsBadge name={row.name} size={32} />
            <View style={styles.body}>
                <AppText variant="medium" numberOfLines={2}>
                    {row.name}
                </AppText>
                {details ? (
                    <AppText variant="secondary" numberOfLines={2}>
                        {details}
                    </AppText>
                ) : null}
                {otherEntries.map((entry) => (
                    <AppText key={entry.id} variant="secondary" tone="warning" numberOfLines={2}>
                        {getOtherEntryLabel(t, entry)}
                    </AppText>
                ))}
                {row.paidSettlement ? (
                    <View style={styles.inline}>
                        <FeatherIcon name="lock" size={12} />
                        <AppText variant="secondary">{t('attendance.locked')}</AppText>
                    </View>
                ) : null}
            </View>
            {draft.status ? (
                <View style={styles.inline}>
                    <AppText isNumeric variant="strong">
                        {isValid ? formatters.formatMoney(amountMinorUnits) : '—'}
                    </AppText>
                    {icon ? (
                        <FeatherIcon name={icon} size={16} color={COLOR_TOKENS.textMuted} />
                    ) : null}
                </View>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    summary: {
        alignItems: 'center',
        flexDirection: 'row',
        gap: SPACING.md,
        minHeight: 56,
        paddingBottom: 6,
        paddingTop: 10,
    },
    body: { flex: 1 },
    inline: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
});
