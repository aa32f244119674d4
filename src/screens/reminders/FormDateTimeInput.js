// A date beside a time, for one field whose value is local wall-clock text: `2027-04-15T09:00`.
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateBox, FieldFrame, SelectBox } from '../../components/ds';
import { useFormField } from '../../components/form/useFormField';
import { useAdapters } from '../../context/RuntimeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/tokens';

export function FormDateTimeInput({ form, name, label }) {
    const { t } = useTranslation();
    const { DatePicker } = useAdapters();
    const { formatTime } = useFormatters();
    const { field, errorMessage } = useFormField({ form, name });
    const [isTimeOpen, setIsTimeOpen] = useState(false);
    const [date, time] = field.value.split('T');
    const hasError = Boolean(errorMessage);
    return (
        <FieldFrame label={label} errorMessage={errorMessage}>
            <View style={styles.row}>
                <View style={styles.date}>
                    <DateBox
                        label={t('common.date')}
                        date={date}
                        hasError={hasError}
                        onChange={(pickedDate) => field.onChange(`${pickedDate}T${time}`)}
                    />
                </View>
                <View style={styles.time}>
                    <SelectBox
                        icon="clock"
                        label={t('reminders.form.time')}
                        text={time}
                        hasError={hasError}
                        onPress={() => setIsTimeOpen(true)}
                    />
                </View>
            </View>
            {isTimeOpen ? (
                <DatePicker
                    mode="time"
                    title={t('reminders.form.time')}
                    value={parseISO(field.value)}
                    onChange={(pickedTime) => {
                        setIsTimeOpen(false);
                        field.onChange(`${date}T${formatTime(pickedTime)}`);
                    }}
                    onDismiss={() => setIsTimeOpen(false)}
                />
            ) : null}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.sm },
    date: { flex: 3 },
    time: { flex: 2 },
});
