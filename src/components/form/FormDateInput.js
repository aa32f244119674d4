// A date field. Other props go to DateBox.
import { DateBox, FieldFrame } from '../ds';
import { useFormField } from './useFormField';

export function FormDateInput({ form, name, label, hint, isOptional, ...props }) {
    const { field, errorMessage } = useFormField({ form, name });
    return (
        <FieldFrame label={label} hint={hint} isOptional={isOptional} errorMessage={errorMessage}>
            <DateBox
                label={label}
                date={field.value}
                isOptional={isOptional}
                hasError={Boolean(errorMessage)}
                onChange={field.onChange}
                {...props}
            />
        </FieldFrame>
    );
}
