// A worker who is assigned to the site today or from a later date.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InitialsBadge, ListRow } from '../../components/ds';
import { useToday } from '../../context/RuntimeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/labels';

export function AssignmentRow({ assignment }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDay } = useFormatters();
    const { workerId, workerName, projectName, fromDate, toDate } = assignment;
    const startsLater = fromDate > useToday();
    return (
        <ListRow
            hasChevron
            leading={<InitialsBadge name={workerName} />}
            title={workerName}
            subtitle={joinDetails(
                projectName,
                startsLater && t('sites.detail.fromDate', { date: formatDay(fromDate) }),
                toDate && t('sites.detail.untilDate', { date: formatDay(toDate) }),
            )}
            onPress={() => navigation.navigate('WorkerProfile', { workerId })}
        />
    );
}
