// Follows a typed value once the typing pauses.
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const DEBOUNCE_MS = 200;

export function useDebouncedValue(value) {
    const [debouncedValue, setDebouncedValue] = useState(value);
    const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, DEBOUNCE_MS), []);

    useEffect(() => {
        if (value !== debouncedValue) {
            scheduleUpdate(value);
        }
        return scheduleUpdate.cancel;
    }, [debouncedValue, scheduleUpdate, value]);

    return debouncedValue;
}
