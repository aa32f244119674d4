// The category field, which opens CategorySheet.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame, SelectBox } from '../../components/ds';
import { useFormField } from '../../components/form/useFormField';
import { OPENING_CASH_CATEGORY } from '../../domain/constants';
import { getCategoryLabel } from '../../i18n/labels';
import { CategorySheet } from './CategorySheet';

export function CategoryInput({ form, type }) {
    const { t } = useTranslation();
    const { field, errorMessage } = useFormField({ form, name: 'category' });
    const [isOpen, setIsOpen] = useState(false);
    const label = t('cash.category.label');
    return (
        <FieldFrame
            isOptional
            label={label}
            hint={field.value === OPENING_CASH_CATEGORY ? t('cash.category.openingCashHint') : null}
            errorMessage={errorMessage}
        >
            <SelectBox
                label={label}
                text={field.value && getCategoryLabel(t, field.value)}
                hasError={Boolean(errorMessage)}
                onPress={() => setIsOpen(true)}
                onClear={() => field.onChange(null)}
            />
            {isOpen ? (
                <CategorySheet
                    type={type}
                    value={field.value}
                    onSelect={(category) => {
                        setIsOpen(false);
                        field.onChange(category);
                    }}
                    onDismiss={() => setIsOpen(false)}
                />
            ) : null}
        </FieldFrame>
    );
}
