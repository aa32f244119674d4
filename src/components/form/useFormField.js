// Connects an input to a useSaveForm field.
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Returns the field, its error in the user's words, and the props that chain the return key. */
export function useFormField({ form, name, nextField }) {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control: form.control, name });
    const { error } = fieldState;
    // A schema's message is an error code; a service's is translated already.
    const errorMessage =
        error && (error.type === 'service' ? error.message : t(`errors.${error.message}`));
    const returnKeyProps = nextField
        ? {
              returnKeyType: 'next',
              submitBehavior: 'submit',
              onSubmitEditing: () => form.setFocus(nextField),
          }
        : { returnKeyType: 'done' };
    return { field, errorMessage, returnKeyProps };
}
