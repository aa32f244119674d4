// A site's status, with its headcount.
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/ds';
import { joinDetails } from '../../i18n/labels';

const STATUS_TONES = {
    active: 'success',
    paused: 'warning',
    finished: 'info',
    archived: 'neutral',
};

export function SiteStatusBadge({ site }) {
    const { t } = useTranslation();
    return (
        <StatusBadge
            tone={STATUS_TONES[site.status]}
            label={joinDetails(
                t(`terms.siteStatus.${site.status}`),
                t('common.workerCount', { count: site.headcount }),
            )}
        />
    );
}
