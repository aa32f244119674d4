// A field for hours or a multiplier. FormMoneyInput passes its own `parse` and `format`.
import { useFormatters } from '../../hooks/useFormatters';
import { parseDecimal } from '../../domain/numbers';
import { FieldFrame, TextBox } from '../ds';
import { useFormField } from './useFormField';
import { useNumberText } from './useNumberText';

export function FormNumberInput({
    form,
    name,
    label,
    hint,
    isOptional,
    nextField,
    parse = parseDecimal,
    format,
    ...props
}) {
    const { formatDecimal } = useFormatters();
    const { field, errorMessage, returnKeyProps } = useFormField({ form, name, nextField });
    const textProps = useNumberText({
        value: field.value,
        parse,
        format: format ?? formatDecimal,
        onChange: field.onChange,
    });
    return (
        <FieldFrame label={label} hint={hint} isOptional={isOptional} errorMessage={errorMessage}>
            <TextBox
                ref={field.ref}
                label={label}
                inputMode="decimal"
                hasError={Boolean(errorMessage)}
                onBlur={field.onBlur}
                {...returnKeyProps}
                {...textProps}
                {...props}
            />
        </FieldFrame>
    );
}
