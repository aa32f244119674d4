// A reminder's time, repeat and links in words.
import { useTranslation } from 'react-i18next';

import { useToday } from '../../context/RuntimeContext';
import { shiftDate, toDateString } from '../../domain/dates';
import { useDayTitle } from '../../hooks/useDayTitle';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/labels';

export const REMINDER_ICONS = {
    payment: 'credit-card',
    advance: 'arrow-up-right',
    attendance: 'user-check',
    other: 'bell',
};

export function useReminderLabels() {
    const { t } = useTranslation();
    const { formatTime } = useFormatters();
    const getDayTitle = useDayTitle();
    const tomorrow = shiftDate(useToday(), 1);

    /** `Tomorrow, 09:00` or `Thursday 15 April, 09:00` */
    function formatOccurrence(instant) {
        const date = toDateString(instant);
        const day = date === tomorrow ? t('reminders.tomorrow') : getDayTitle(date);
        return `${day}, ${formatTime(instant)}`;
    }

    /** `Monthly · Ali Yıldız · Çamlık`, or empty. */
    function formatDetails({ repeat, workerName, siteName }) {
        const repeatLabel = repeat !== 'none' && t(`reminders.repeat.${repeat}`);
        return joinDetails(repeatLabel, workerName, siteName);
    }

    return { formatOccurrence, formatDetails };
}
