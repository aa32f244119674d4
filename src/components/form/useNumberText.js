// Keeps the typed text of a numeric input beside its parsed value.
import { useState } from 'react';

/** Returns the number, null for blank text, or `{ text, errorCode }`, which the schemas report. */
function parseNumberText(text, parse) {
    if (text.trim() === '') {
        return null;
    }
    try {
        return parse(text);
    } catch (error) {
        return { text, errorCode: error.code };
    }
}

/** Returns TextInput's `value` and `onChangeText`. A value set from outside replaces the text. */
export function useNumberText({ value, parse, format, onChange }) {
    const [typed, setTyped] = useState(null);
    const formattedText = typeof value === 'number' ? format(value) : (value?.text ?? '');

    function onChangeText(text) {
        const parsedValue = parseNumberText(text, parse);
        setTyped({ text, parsedValue });
        onChange(parsedValue);
    }

    return {
        value: typed && typed.parsedValue === value ? typed.text : formattedText,
        onChangeText,
    };
}
