// The report types as tiles, with the chosen one's description.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, FeatherIcon, PressableArea } from '../../components/ds';
import { REPORT_TYPES } from '../../domain/schemas/report';
import { COLOR_TOKENS, GROUP_STYLE, SPACING, TONES } from '../../theme/tokens';

const ICONS = {
    attendanceTable: 'grid',
    workerStatement: 'user',
    payrollSheet: 'check-square',
    cashBook: 'book-open',
    siteCost: 'map-pin',
    fullData: 'database',
};

export function ReportTypeGrid({ value, onChange }) {
    const { t } = useTranslation();

    function renderTile(type) {
        const isSelected = type === value;
        const color = isSelected ? COLOR_TOKENS.accent : undefined;
        return (
            <PressableArea
                key={type}
                role="radio"
                label={t(`reports.types.${type}.name`)}
                aria-checked={isSelected}
                style={[styles.tile, isSelected && styles.selectedTile]}
                contentStyle={styles.tileContent}
                onPress={() => onChange(type)}
            >
                <FeatherIcon name={ICONS[type]} color={color} />
                <AppText variant="label" color={color ?? COLOR_TOKENS.text} style={styles.label}>
                    {t(`reports.types.${type}.name`)}
                </AppText>
            </PressableArea>
        );
    }

    return (
        <View>
            <View role="radiogroup" aria-label={t('reports.report')} style={styles.grid}>
                {REPORT_TYPES.map(renderTile)}
            </View>
            <AppText variant="secondary" style={styles.description}>
                {t(`reports.types.${value}.description`)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    tile: {
        ...GROUP_STYLE,
        flexBasis: '45%',
        flexGrow: 1,
        justifyContent: 'center',
        minHeight: 50,
    },
    selectedTile: { backgroundColor: TONES.accent.tint, borderColor: COLOR_TOKENS.accent },
    tileContent: {
        alignItems: 'center',
        flexDirection: 'row',
        gap: SPACING.sm,
        paddingLeft: SPACING.md,
        paddingRight: SPACING.xs,
        paddingVertical: SPACING.xs,
    },
    label: { flexShrink: 1 },
    description: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
