// The worker of an advance or payment. With none chosen, its sheet opens at once.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, FieldFrame, OptionSheet, SelectBox } from '../../components/ds';
import { useFormField } from '../../components/form/useFormField';
import { useWorkerOptions } from '../../hooks/useOptions';

export function WorkerInput({ form }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const options = useWorkerOptions();
    const { field, errorMessage } = useFormField({ form, name: 'workerId' });
    const [isOpen, setIsOpen] = useState(!field.value);
    const label = t('common.worker');

    function selectWorker(workerId) {
        if (workerId !== field.value) {
            form.setValue('settlementId', null, { shouldDirty: true });
            field.onChange(workerId);
        }
        if (form.getValues('amountMinorUnits') === null) {
            form.setFocus('amountMinorUnits');
        }
    }

    function openWorkerForm() {
        setIsOpen(false);
        navigation.navigate('WorkerForm');
    }

    return (
        <FieldFrame label={label} errorMessage={errorMessage}>
            <SelectBox
                label={label}
                text={options.find((option) => option.value === field.value)?.label}
                hasError={Boolean(errorMessage)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen ? (
                <OptionSheet
                    title={label}
                    options={options}
                    value={field.value}
                    footer={
                        options.length === 0 ? (
                            <ActionButton
                                label={t('cash.form.addWorker')}
                                onPress={openWorkerForm}
                            />
                        ) : null
                    }
                    onSelect={selectWorker}
                    onDismiss={() => setIsOpen(false)}
                />
            ) : null}
        </FieldFrame>
    );
}
