// The browser's date or time input, in a sheet.
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, BottomSheet } from '../../src/components/ds';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE = {
    border: '1px solid #D0D5DD',
    borderRadius: 10,
    font: '17px Inter-Regular',
    padding: 12,
};

export function FakeDatePicker({
    title,
    mode,
    value,
    minimumDate,
    maximumDate,
    onChange,
    onDismiss,
}) {
    const { t } = useTranslation();
    const [text, setText] = useState(lightFormat(value, PATTERNS[mode]));
    const [min, max] = [minimumDate, maximumDate].map(
        (limit) => limit && lightFormat(limit, PATTERNS.date),
    );
    const isValid = text !== '' && (mode === 'time' || !(text < min || text > max));
    const dateTime =
        mode === 'date' ? `${text}T12:00` : `${lightFormat(value, PATTERNS.date)}T${text}`;
    return (
        <BottomSheet
            title={title}
            footer={
                <ActionButton
                    label={t('common.done')}
                    isDisabled={!isValid}
                    onPress={() => onChange(new Date(dateTime))}
                />
            }
            onDismiss={onDismiss}
        >
            <input
                aria-label={title}
                type={mode}
                min={min}
                max={max}
                style={INPUT_STYLE}
                value={text}
                onChange={(event) => setText(event.target.value)}
            />
        </BottomSheet>
    );
}
