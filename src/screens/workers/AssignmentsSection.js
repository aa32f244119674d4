// The sites and projects where a worker is assigned, now or later.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconAction, ListRow, ListSection } from '../../components/ds';
import { useServices } from '../../context/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/labels';
import { COLOR_TOKENS, SPACING } from '../../theme/tokens';
import { showSuccessToast } from '../../utils/toasts';

export function AssignmentsSection({ profile: { worker, assignments } }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatPeriod } = useFormatters();
    const { unassignWorker } = useServices().assignments;
    const openForm = (siteId) =>
        navigation.navigate('AssignmentForm', { workerId: worker.id, siteId });
    const removeAction = useAsyncAction(({ siteId }) => unassignWorker(worker.id, siteId), {
        getConfirmation: ({ workerName, siteName }) => ({
            title: t('workers.assignment.remove.title'),
            message: t('workers.assignment.remove.message', { workerName, siteName }),
            confirmLabel: t('workers.assignment.remove.confirm'),
            isDestructive: true,
        }),
        onSuccess: () => showSuccessToast(t('workers.assignment.remove.done')),
    });

    function renderAssignment(assignment) {
        const { id, siteId, siteName, projectName, fromDate, toDate } = assignment;
        const dates = toDate
            ? formatPeriod({ from: fromDate, to: toDate })
            : t('workers.fromDate', { date: fromDate });
        return (
            <View key={id} style={styles.row}>
                <View style={styles.site}>
                    <ListRow
                        icon="map-pin"
                        title={siteName}
                        subtitle={joinDetails(projectName, dates)}
                        onPress={() => openForm(siteId)}
                    />
                </View>
                <IconAction
                    icon="x"
                    size={18}
                    color={COLOR_TOKENS.textSecondary}
                    label={t('workers.assignment.remove.label', { siteName })}
                    onPress={() => removeAction.run(assignment)}
                />
            </View>
        );
    }

    return (
        <ListSection
            title={t('workers.assignment.sites')}
            action={{ label: t('workers.assignment.assignOrMove'), onPress: () => openForm() }}
        >
            {assignments.map(renderAssignment)}
            {assignments.length === 0 ? (
                <ListRow
                    tone="neutral"
                    title={t('common.noSite')}
                    subtitle={t('workers.form.noSiteHint')}
                />
            ) : null}
        </ListSection>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: 'center', flexDirection: 'row', paddingRight: SPACING.xs },
    site: { flex: 1 },
});
