// One history event: what happened and when, then each value before and after.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconBadge } from '../../components/ds';
import { useFormatters } from '../../hooks/useFormatters';
import { COLOR_TOKENS, RADII, SPACING } from '../../theme/tokens';
import { describeHistoryEvent } from './describeHistoryEvent';

const ACTION_BADGES = {
    edited: { icon: 'edit-2' },
    deleted: { icon: 'trash-2', tone: 'danger' },
    recalculated: { icon: 'refresh-cw', tone: 'info' },
    reopened: { icon: 'unlock', tone: 'warning' },
};

export function HistoryEventRow({ event }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const { title, subject, lines } = describeHistoryEvent(t, formatters, event);

    function renderLine({ label, oldText, newText }) {
        return (
            <AppText
                key={label}
                variant="secondary"
                aria-label={newText ? t('history.change', { label, oldText, newText }) : undefined}
            >
                {newText ? `${label}: ${oldText} → ` : `${label}: `}
                <AppText variant="label" style={styles.value}>
                    {newText ?? oldText}
                </AppText>
            </AppText>
        );
    }

    return (
        <View style={styles.row}>
            <IconBadge {...ACTION_BADGES[event.action]} />
            <View style={styles.body}>
                <View style={styles.heading}>
                    <AppText variant="medium" style={styles.title}>
                        {title}
                    </AppText>
                    <AppText isNumeric variant="secondary">
                        {formatters.formatTime(event.createdAt)}
                    </AppText>
                </View>
                <AppText variant="secondary">{subject}</AppText>
                <View style={styles.lines}>
                    {lines.map(renderLine)}
                    {lines.length === 0 ? (
                        <AppText variant="secondary">{t('history.noChange')}</AppText>
                    ) : null}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
    },
    body: { flex: 1, gap: 1 },
    heading: { flexDirection: 'row', gap: SPACING.sm },
    title: { flex: 1 },
    lines: {
        backgroundColor: COLOR_TOKENS.surfaceMuted,
        borderRadius: RADII.sm,
        gap: SPACING.xs,
        marginTop: SPACING.sm,
        padding: SPACING.sm,
    },
    value: { color: COLOR_TOKENS.text },
});
