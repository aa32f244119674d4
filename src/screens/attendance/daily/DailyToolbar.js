// The date, the site and "Mark all full". `day` is undefined while it loads.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionChip } from '../../../components/ds';
import { useSiteOptions } from '../../../hooks/useOptions';
import { SPACING } from '../../../theme/tokens';
import { DayStepper } from './DayStepper';
import { MarkAllButton } from './MarkAllButton';

export function DailyToolbar({ selection, day, onChangeDate, onChangeSite }) {
    const { t } = useTranslation();
    const { siteId, date, draftStore } = selection;
    const siteOptions = useSiteOptions({ selectedId: siteId });
    return (
        <View style={styles.toolbar}>
            <DayStepper date={date} onChange={onChangeDate} />
            <View style={styles.line}>
                <OptionChip
                    label={t('common.site')}
                    options={siteOptions}
                    value={siteId}
                    onChange={onChangeSite}
                />
                {day?.rows.length > 0 ? <MarkAllButton day={day} draftStore={draftStore} /> : null}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    toolbar: { paddingVertical: SPACING.xs },
    line: {
        flexDirection: 'row',
        gap: SPACING.sm,
        justifyContent: 'space-between',
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.md,
    },
});
