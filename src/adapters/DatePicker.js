// The platform's date or time picker. It is open while it is rendered.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { ActionButton, BottomSheet } from '../components/ds';
import { COLOR_TOKENS } from '../theme/tokens';

const MONDAY = 1;

function AndroidDatePicker(props) {
    // The dialog opens once, and its result goes to the latest callbacks.
    const latestProps = useRef(props);
    useEffect(() => {
        latestProps.current = props;
    });

    useEffect(() => {
        const { mode, value, minimumDate, maximumDate } = latestProps.current;
        DateTimePickerAndroid.open({
            mode,
            value,
            minimumDate,
            maximumDate,
            is24Hour: true,
            firstDayOfWeek: MONDAY,
            onValueChange: (_event, date) => latestProps.current.onChange(date),
            onDismiss: () => latestProps.current.onDismiss(),
        });
    }, []);

    return null;
}

function IosDatePicker({ title, mode, value, minimumDate, maximumDate, onChange, onDismiss }) {
    const { t, i18n } = useTranslation();
    const [draft, setDraft] = useState(value);
    return (
        <BottomSheet
            title={title}
            footer={<ActionButton label={t('common.done')} onPress={() => onChange(draft)} />}
            onDismiss={onDismiss}
        >
            <DateTimePicker
                mode={mode}
                display={mode === 'date' ? 'inline' : 'spinner'}
                locale={i18n.language === 'tr' ? 'tr-TR' : 'en-GB'}
                themeVariant="light"
                accentColor={COLOR_TOKENS.accent}
                value={draft}
                minimumDate={minimumDate}
                maximumDate={maximumDate}
                style={styles.picker}
                onValueChange={(_event, date) => setDraft(date)}
            />
        </BottomSheet>
    );
}

/** Props: `title`, `mode` (date or time), `value`, `minimumDate`, `maximumDate`, `onChange(date)`, `onDismiss`. */
export function DatePicker(props) {
    return Platform.OS === 'ios' ? <IosDatePicker {...props} /> : <AndroidDatePicker {...props} />;
}

const styles = StyleSheet.create({
    picker: { alignSelf: 'center' },
});
