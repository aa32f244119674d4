// One settlement's current figures and its actions.
import { useTranslation } from 'react-i18next';

import { BottomSheet, ListRow, ListSection } from '../../components/ds';
import { getSettlementPeriod } from '../../domain/settlement';
import { useFormatters } from '../../hooks/useFormatters';
import { AmountRow } from './AmountRow';
import { getSettlementStatus } from './earningsLabels';
import { SettlementActionRow } from './SettlementActionRow';
import { SettlementChangeAlert } from './SettlementChangeAlert';

export function SettlementSheet({ worker, settlement, onShowEarnings, onDismiss }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const period = getSettlementPeriod(settlement);
    const { grossMinorUnits, advancesMinorUnits, paymentsMinorUnits, netMinorUnits } =
        settlement.currentFigures;
    return (
        <BottomSheet
            title={formatters.formatPeriod(period)}
            subtitle={getSettlementStatus(t, formatters, settlement).label}
            onDismiss={onDismiss}
        >
            {settlement.isChanged ? <SettlementChangeAlert settlement={settlement} /> : null}
            <ListSection caption={netMinorUnits === 0 ? null : t('earnings.settlements.netHint')}>
                <AmountRow title={t('earnings.lines.gross')} minorUnits={grossMinorUnits} />
                <AmountRow title={t('earnings.lines.advances')} minorUnits={-advancesMinorUnits} />
                <AmountRow title={t('earnings.lines.payments')} minorUnits={-paymentsMinorUnits} />
                <AmountRow isTotal title={t('earnings.lines.net')} minorUnits={netMinorUnits} />
            </ListSection>
            <ListSection>
                <ListRow
                    hasChevron
                    icon="credit-card"
                    label={t('earnings.showEarnings')}
                    title={t('earnings.showEarnings')}
                    onPress={() => onShowEarnings(period)}
                />
                <SettlementActionRow worker={worker} settlement={settlement} />
            </ListSection>
        </BottomSheet>
    );
}
