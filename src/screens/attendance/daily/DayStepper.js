// Steps through dates up to today. Its title opens the date picker.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePickerDialog, DateStepper } from '../../../components/ds';
import { useToday } from '../../../context/RuntimeContext';
import { MIN_DATE } from '../../../domain/constants';
import { shiftDate } from '../../../domain/dates';
import { useDayTitle } from '../../../hooks/useDayTitle';
import { useFormatters } from '../../../hooks/useFormatters';

export function DayStepper({ date, onChange }) {
    const { t } = useTranslation();
    const { formatDatePattern, formatDay, formatWeekdayDate } = useFormatters();
    const today = useToday();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const getDayTitle = useDayTitle();
    const isRecent = date >= shiftDate(today, -1);
    return (
        <>
            <DateStepper
                title={isRecent ? getDayTitle(date) : formatDay(date)}
                caption={isRecent ? formatWeekdayDate(date) : formatDatePattern(date, 'EEEE')}
                previous={{
                    label: t('common.previousDay'),
                    isDisabled: date <= MIN_DATE,
                    onPress: () => onChange(shiftDate(date, -1)),
                }}
                next={{
                    label: t('common.nextDay'),
                    isDisabled: date >= today,
                    onPress: () => onChange(shiftDate(date, 1)),
                }}
                onPress={() => setIsPickerOpen(true)}
            />
            {isPickerOpen ? (
                <DatePickerDialog
                    title={t('common.date')}
                    date={date}
                    maximumDate={today}
                    onChange={onChange}
                    onDismiss={() => setIsPickerOpen(false)}
                />
            ) : null}
        </>
    );
}
