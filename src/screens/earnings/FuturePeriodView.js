// Replaces the figures of a period that starts after today.
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../../components/ds';

export function FuturePeriodView() {
    const { t } = useTranslation();
    return (
        <EmptyView
            icon="calendar"
            title={t('earnings.futurePeriod.title')}
            message={t('earnings.futurePeriod.message')}
        />
    );
}
