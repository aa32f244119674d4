// A field that picks one of `options`.
import { FieldFrame, OptionBox, PickerBox, SegmentedChoice } from '../ds';
import { useFormField } from './useFormField';

const CONTROLS = { segments: SegmentedChoice, picker: PickerBox, sheet: OptionBox };

/** `control` is `segments`, `picker` or `sheet`. `onChange(value)` follows the user's choice. */
export function FormChoiceInput({
    form,
    name,
    label,
    hint,
    isOptional,
    control,
    onChange,
    ...props
}) {
    const { field, errorMessage } = useFormField({ form, name });
    const Control = CONTROLS[control];
    return (
        <FieldFrame label={label} hint={hint} isOptional={isOptional} errorMessage={errorMessage}>
            <Control
                label={label}
                value={field.value}
                hasError={Boolean(errorMessage)}
                onChange={(value) => {
                    field.onChange(value);
                    onChange?.(value);
                }}
                {...props}
            />
        </FieldFrame>
    );
}
