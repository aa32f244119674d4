// A short form in a bottom sheet. It asks before it drops typed input.
import { BottomSheet } from '../ds';
import { FormFooter } from './FormFooter';

export function FormSheet({ form, submitLabel, onDismiss, ...props }) {
    async function dismissIfConfirmed() {
        if (await form.confirmDiscard()) {
            onDismiss();
        }
    }

    return (
        <BottomSheet
            keepsKeyboard
            footer={<FormFooter form={form} label={submitLabel} />}
            onDismiss={dismissIfConfirmed}
            {...props}
        />
    );
}
