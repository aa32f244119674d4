// A text field. `nextField` names the field that the return key moves to.
import { FieldFrame, TextBox } from '../ds';
import { useFormField } from './useFormField';

export function FormTextInput({ form, name, label, hint, isOptional, nextField, ...props }) {
    const { field, errorMessage, returnKeyProps } = useFormField({ form, name, nextField });
    return (
        <FieldFrame label={label} hint={hint} isOptional={isOptional} errorMessage={errorMessage}>
            <TextBox
                ref={field.ref}
                label={label}
                hasError={Boolean(errorMessage)}
                value={field.value ?? ''}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
                {...(props.multiline ? null : returnKeyProps)}
                {...props}
            />
        </FieldFrame>
    );
}
