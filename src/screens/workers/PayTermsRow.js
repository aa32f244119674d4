// One set of pay terms, with the date from which it applies.
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ds';
import { useToday } from '../../context/RuntimeContext';
import { MIN_DATE } from '../../domain/constants';
import { useFormatters } from '../../hooks/useFormatters';
import { getRateLabel } from '../../i18n/labels';

export function PayTermsRow({ payTerms }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const { effectiveFrom, standardHours, overtimeMultiplier } = payTerms;
    const details = t('workers.payTerms.details', { standardHours, overtimeMultiplier });
    const start =
        effectiveFrom === MIN_DATE
            ? t('workers.payTerms.fromStart')
            : t('workers.fromDate', { date: effectiveFrom });
    return (
        <ListRow
            icon={effectiveFrom > useToday() ? 'clock' : 'tag'}
            title={getRateLabel(t, formatters, payTerms)}
            subtitle={`${details}\n${start}`}
        />
    );
}
