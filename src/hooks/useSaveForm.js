// A form that validates with the service's own schema, saves once and keeps input after a failure.
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '../utils/toasts';
import { useAsyncAction } from './useAsyncAction';
import { useDiscardGuard } from './useDiscardGuard';
import { useErrorDescriber } from './useErrorDescriber';

/**
 * Returns react-hook-form's methods with `submit`, `isSaving`, `failureMessage` and those of
 * useDiscardGuard. `save(values, writeOptions)` calls the service, and `onSaved(result, values)`
 * closes the form: it does not submit again.
 */
export function useSaveForm({ schema, defaultValues, save, onSaved, successMessage }) {
    const { t } = useTranslation();
    const describeError = useErrorDescriber();
    const form = useForm({ resolver: zodResolver(schema), defaultValues });
    const { isDirty, errors } = form.formState;
    const discardGuard = useDiscardGuard(isDirty);
    const [serviceMessage, setServiceMessage] = useState(null);
    const isSaved = useRef(false);

    function showFailure(error) {
        const message = describeError(error);
        const field = error.parameters?.field;
        if (field && field in form.getValues()) {
            form.setError(field, { type: 'service', message }, { shouldFocus: true });
        } else {
            setServiceMessage(message);
        }
    }

    const saveAction = useAsyncAction(save, {
        onError: showFailure,
        onSuccess: (result, values) => {
            isSaved.current = true;
            discardGuard.allowLeave();
            if (successMessage) {
                showSuccessToast(successMessage);
            }
            onSaved(result, values);
        },
    });

    function submit() {
        setServiceMessage(null);
        return form.handleSubmit((values) => !isSaved.current && saveAction.run(values))();
    }

    const hasFieldErrors = Object.keys(errors).length > 0;
    return {
        ...form,
        ...discardGuard,
        submit,
        isSaving: saveAction.isPending,
        failureMessage: hasFieldErrors ? t('common.checkFields') : serviceMessage,
    };
}
