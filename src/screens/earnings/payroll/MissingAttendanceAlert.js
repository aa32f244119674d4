// Warns about working days with no attendance, and leads to the first of them.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../../../components/ds';
import { getMonth } from '../../../domain/dates';
import { useFormatters } from '../../../hooks/useFormatters';

const MAX_LISTED_SITE_COUNT = 2;
const MAX_LISTED_DATE_COUNT = 3;

/** `18 and 19 March`, or `18, 19, 20 March and 4 more`. */
function formatDates(t, { formatDatePattern, formatDay }, dates) {
    const listedDates = dates.slice(0, MAX_LISTED_DATE_COUNT);
    const labels = listedDates.map((date, index) =>
        listedDates[index + 1]?.startsWith(getMonth(date))
            ? formatDatePattern(date, 'd')
            : formatDay(date),
    );
    if (dates.length > listedDates.length) {
        const count = dates.length - listedDates.length;
        return t('earnings.payroll.missing.moreDates', { dates: labels.join(', '), count });
    }
    const lastDate = labels.pop();
    return labels.length > 0
        ? t('earnings.payroll.missing.dates', { dates: labels.join(', '), lastDate })
        : lastDate;
}

/** Each site is `{ siteId, siteName, dates }`. */
export function MissingAttendanceAlert({ sites }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const formatters = useFormatters();
    const { siteId } = sites[0];
    const [date] = sites[0].dates;
    const messageLines = sites
        .slice(0, MAX_LISTED_SITE_COUNT)
        .map(({ siteName, dates }) => `${siteName}, ${formatDates(t, formatters, dates)}`);
    if (sites.length > MAX_LISTED_SITE_COUNT) {
        const count = sites.length - MAX_LISTED_SITE_COUNT;
        messageLines.push(t('earnings.payroll.missing.moreSites', { count }));
    }
    return (
        <InlineAlert
            title={t('earnings.payroll.missing.title', {
                count: new Set(sites.flatMap(({ dates }) => dates)).size,
            })}
            message={messageLines.join('\n')}
            action={{
                label: t('earnings.payroll.missing.open', { date: formatters.formatDay(date) }),
                onPress: () => navigation.navigate('DailyAttendance', { siteId, date }),
            }}
        />
    );
}
