// Returns the function that titles a list's day section: Today, Yesterday or Monday 5 April.
import { useTranslation } from 'react-i18next';

import { useToday } from '../context/RuntimeContext';
import { shiftDate } from '../domain/dates';
import { useFormatters } from './useFormatters';

export function useDayTitle() {
    const { t } = useTranslation();
    const { formatWeekdayDate } = useFormatters();
    const today = useToday();
    const relativeTitles = {
        [today]: t('common.today'),
        [shiftDate(today, -1)]: t('common.yesterday'),
    };
    return (date) => relativeTitles[date] ?? formatWeekdayDate(date);
}
