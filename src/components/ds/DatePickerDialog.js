// The platform's date picker over `YYYY-MM-DD` strings. Render it while it is open.
import { useAdapters, useToday } from '../../context/RuntimeContext';
import { MAX_DATE, MIN_DATE } from '../../domain/constants';
import { parseDateString, toDateString } from '../../domain/dates';

/** `onDismiss` also follows `onChange`. */
export function DatePickerDialog({
    title,
    date,
    minimumDate = MIN_DATE,
    maximumDate = MAX_DATE,
    onChange,
    onDismiss,
}) {
    const { DatePicker } = useAdapters();
    const today = useToday();
    return (
        <DatePicker
            mode="date"
            title={title}
            value={parseDateString(date ?? today)}
            minimumDate={parseDateString(minimumDate)}
            maximumDate={parseDateString(maximumDate)}
            onChange={(pickedDate) => {
                onDismiss();
                onChange(toDateString(pickedDate));
            }}
            onDismiss={onDismiss}
        />
    );
}
