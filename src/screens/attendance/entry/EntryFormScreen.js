// Edits or creates one worker's entry on one date.
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../../components/ds';
import { useServices } from '../../../context/RuntimeContext';
import { useAsyncQuery } from '../../../hooks/useAsyncQuery';
import { EntryForm } from './EntryForm';

/** Returns null where the user has to choose: between several entries, or without any site. */
function findDefaultSiteId({ entries, assignedSiteId }) {
    if (entries.length > 1) {
        return null;
    }
    return entries[0]?.siteId ?? assignedSiteId;
}

export function EntryFormScreen({ route }) {
    const { t } = useTranslation();
    const { workerId, date, siteId, projectId } = route.params;
    const query = useAsyncQuery(useServices().attendance.loadWorkerDay, [{ workerId, date }]);
    return (
        <QueryScreen title={t('attendance.entry.title')} query={query}>
            {(workerDay) => (
                <EntryForm
                    workerDay={workerDay}
                    date={date}
                    initialSiteId={siteId ?? findDefaultSiteId(workerDay)}
                    initialProjectId={projectId}
                />
            )}
        </QueryScreen>
    );
}
