// A FilterChip with its OptionSheet. With `allLabel`, the value null means no filter.
import { useState } from 'react';

import { FilterChip } from './FilterChip';
import { OptionSheet } from './OptionSheet';

/** `emptyText` is what the chip shows for null; by default it is `allLabel`. */
export function OptionChip({ label, allLabel, emptyText = allLabel, options, value, onChange }) {
    const [isOpen, setIsOpen] = useState(false);
    const selectedOption = options.find((option) => option.value === value);
    return (
        <>
            <FilterChip
                label={label}
                text={selectedOption?.label ?? emptyText ?? label}
                isActive={Boolean(selectedOption)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen ? (
                <OptionSheet
                    title={label}
                    options={allLabel ? [{ value: null, label: allLabel }, ...options] : options}
                    value={value ?? null}
                    onSelect={onChange}
                    onDismiss={() => setIsOpen(false)}
                />
            ) : null}
        </>
    );
}
