// A money field, whose value is integer minor units. It shows how it read the typed text.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSettings } from '../../context/RuntimeContext';
import { CURRENCY_SYMBOLS, formatMoneyInput, parseMoney } from '../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import { FONT_FAMILIES } from '../../theme/tokens';
import { AppText } from '../ds';
import { FormNumberInput } from './FormNumberInput';

/** `isLarge` is for a form's main amount. `hint` shows while there is no amount. */
export function FormMoneyInput({ form, name, hint, isLarge, ...props }) {
    const { t } = useTranslation();
    const { locale, currency } = useSettings();
    const { formatMoney } = useFormatters();
    const minorUnits = useWatch({ control: form.control, name });
    return (
        <FormNumberInput
            form={form}
            name={name}
            hint={
                typeof minorUnits === 'number'
                    ? t('common.readAs', { amount: formatMoney(minorUnits) })
                    : hint
            }
            parse={(text) => parseMoney(text, locale)}
            format={(value) => formatMoneyInput(value, locale)}
            leading={
                <AppText variant={isLarge ? 'heading' : 'body'} tone="neutral">
                    {CURRENCY_SYMBOLS[currency]}
                </AppText>
            }
            style={isLarge && styles.large}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    large: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, minHeight: 58 },
});
