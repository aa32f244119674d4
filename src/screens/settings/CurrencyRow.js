// The currency. A change relabels the amounts and converts nothing.
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../components/ds';
import { useServices, useSettings } from '../../context/RuntimeContext';
import { CURRENCY_SYMBOLS, formatMoney } from '../../domain/money';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { showSuccessToast } from '../../utils/toasts';
import { SettingRow } from './SettingRow';

const EXAMPLE_MINOR_UNITS = 100_000;

function formatCurrency(currency) {
    return `${CURRENCY_SYMBOLS[currency]} ${currency}`;
}

export function CurrencyRow() {
    const { t } = useTranslation();
    const { locale, currency } = useSettings();
    const updateAction = useAsyncAction(useServices().settings.updateSettings, {
        getConfirmation: (changes) => ({
            title: t('settings.currency.confirmTitle', { code: changes.currency }),
            message: t('settings.currency.confirmMessage', {
                before: formatMoney(EXAMPLE_MINOR_UNITS, { locale, currency }),
                after: formatMoney(EXAMPLE_MINOR_UNITS, { locale, ...changes }),
            }),
            confirmLabel: t('settings.currency.confirm'),
        }),
        onSuccess: () => showSuccessToast(t('settings.currency.changed')),
    });

    function selectCurrency(value) {
        if (value !== currency) {
            updateAction.run({ currency: value });
        }
    }

    return (
        <SettingRow
            icon="dollar-sign"
            title={t('settings.currency.title')}
            valueText={formatCurrency(currency)}
            renderSheet={(onDismiss) => (
                <OptionSheet
                    title={t('settings.currency.title')}
                    options={Object.keys(CURRENCY_SYMBOLS).map((value) => ({
                        value,
                        label: t(`settings.currency.names.${value}`),
                        detail: formatCurrency(value),
                    }))}
                    value={currency}
                    onSelect={selectCurrency}
                    onDismiss={onDismiss}
                />
            )}
        />
    );
}
