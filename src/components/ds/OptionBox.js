// A SelectBox with its OptionSheet. With `noneLabel`, the user can choose null.
import { useState } from 'react';

import { OptionSheet } from './OptionSheet';
import { SelectBox } from './SelectBox';

export function OptionBox({ label, noneLabel, options, value, onChange, ...props }) {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <SelectBox
                label={label}
                text={options.find((option) => option.value === value)?.label}
                placeholder={noneLabel}
                onPress={() => setIsOpen(true)}
                {...props}
            />
            {isOpen ? (
                <OptionSheet
                    title={label}
                    options={noneLabel ? [{ value: null, label: noneLabel }, ...options] : options}
                    value={value ?? null}
                    onSelect={onChange}
                    onDismiss={() => setIsOpen(false)}
                />
            ) : null}
        </>
    );
}
