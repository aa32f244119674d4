// A DateStepper over `YYYY-MM` months, up to the current one.
import { useTranslation } from 'react-i18next';

import { useToday } from '../../context/RuntimeContext';
import { MIN_DATE } from '../../domain/constants';
import { getMonth, shiftMonth } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { DateStepper } from './DateStepper';

export function MonthStepper({ month, caption, onChange }) {
    const { t } = useTranslation();
    const { formatMonth } = useFormatters();
    const today = useToday();
    return (
        <DateStepper
            title={formatMonth(month)}
            caption={caption}
            previous={{
                label: t('common.previousMonth'),
                isDisabled: month <= getMonth(MIN_DATE),
                onPress: () => onChange(shiftMonth(month, -1)),
            }}
            next={{
                label: t('common.nextMonth'),
                isDisabled: month >= getMonth(today),
                onPress: () => onChange(shiftMonth(month, 1)),
            }}
        />
    );
}
