// The five transaction types, as a full-width strip that scrolls with the form.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedChoice } from '../../components/ds';
import { useFormField } from '../../components/form/useFormField';
import { CASH_TRANSACTION_TYPES } from '../../domain/constants';
import { createOptions } from '../../i18n/labels';
import { COLOR_TOKENS, SPACING } from '../../theme/tokens';

export function CashTypeInput({ form }) {
    const { t } = useTranslation();
    const { field } = useFormField({ form, name: 'type' });

    function changeType(type) {
        if (type !== field.value) {
            // Each type has its own categories: an income must not keep `@materials`.
            form.setValue('category', null, { shouldDirty: true });
            form.clearErrors(['category', 'workerId']);
            field.onChange(type);
        }
    }

    return (
        <View style={styles.strip}>
            <SegmentedChoice
                label={t('cash.type')}
                options={createOptions(t, 'terms.cashType', CASH_TRANSACTION_TYPES)}
                value={field.value}
                onChange={changeType}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    strip: {
        backgroundColor: COLOR_TOKENS.surface,
        borderBottomColor: COLOR_TOKENS.border,
        borderBottomWidth: StyleSheet.hairlineWidth,
        marginHorizontal: -SPACING.lg,
        marginTop: -SPACING.lg,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
    },
});
