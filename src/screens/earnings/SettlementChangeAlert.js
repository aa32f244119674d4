// Compares a paid settlement's stored net amount with the current one.
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../../components/ds';
import { useFormatters } from '../../hooks/useFormatters';

export function SettlementChangeAlert({ settlement }) {
    const { t } = useTranslation();
    const { formatMoney } = useFormatters();
    return (
        <InlineAlert
            message={t('earnings.settlement.changedMessage', {
                oldAmount: formatMoney(settlement.netMinorUnits),
                newAmount: formatMoney(settlement.currentFigures.netMinorUnits),
            })}
        />
    );
}
