// Today's attendance against the number of active workers.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText, ListSection } from '../../components/ds';
import { useFormatters } from '../../hooks/useFormatters';
import { COLOR_TOKENS, SPACING, TONES } from '../../theme/tokens';

/** Once a site is marked, returns the next one with a crew to mark. */
function findNextSiteId(sites) {
    return sites.some((site) => site.isMarked)
        ? sites.find((site) => !site.isMarked && site.headcount > 0)?.id
        : undefined;
}

export function TodayCard({ dashboard }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatWeekdayDate } = useFormatters();
    const { atWorkCount, awayCount, unmarkedCount } = dashboard.attendance;
    return (
        <ListSection
            title={t('home.today', { date: formatWeekdayDate(dashboard.today) })}
            action={{
                label: t('home.monthTable'),
                onPress: () => navigation.navigate('AttendanceTable'),
            }}
        >
            <View style={styles.card}>
                <View style={styles.counts}>
                    <AppText variant="medium">
                        {t('home.atWork', {
                            atWorkCount,
                            count: atWorkCount + awayCount + unmarkedCount,
                        })}
                    </AppText>
                    {unmarkedCount > 0 ? (
                        <AppText variant="secondary">
                            {t('home.notMarked', { count: unmarkedCount })}
                        </AppText>
                    ) : null}
                </View>
                <View style={styles.bar}>
                    <View style={{ backgroundColor: TONES.success.mark, flexGrow: atWorkCount }} />
                    <View style={{ backgroundColor: TONES.danger.mark, flexGrow: awayCount }} />
                    <View style={{ flexGrow: unmarkedCount }} />
                </View>
                <ActionButton
                    label={t('home.takeAttendance')}
                    onPress={() =>
                        navigation.navigate('DailyAttendance', {
                            siteId: findNextSiteId(dashboard.activeSites),
                        })
                    }
                />
            </View>
        </ListSection>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.sm, padding: SPACING.lg },
    counts: {
        alignItems: 'center',
        columnGap: SPACING.sm,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
    },
    bar: {
        backgroundColor: COLOR_TOKENS.border,
        borderRadius: 3,
        flexDirection: 'row',
        height: 6,
        marginBottom: 6,
        overflow: 'hidden',
    },
});
