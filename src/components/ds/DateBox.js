// A date input. `isOptional` lets the user clear it to null.
import { useState } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { DatePickerDialog } from './DatePickerDialog';
import { SelectBox } from './SelectBox';

export function DateBox({ label, date, hasError, isOptional, onChange, ...limits }) {
    const { formatDate } = useFormatters();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <SelectBox
                icon="calendar"
                label={label}
                text={date ? formatDate(date) : null}
                hasError={hasError}
                onPress={() => setIsOpen(true)}
                onClear={isOptional ? () => onChange(null) : null}
            />
            {isOpen ? (
                <DatePickerDialog
                    title={label}
                    date={date}
                    onChange={onChange}
                    onDismiss={() => setIsOpen(false)}
                    {...limits}
                />
            ) : null}
        </>
    );
}
