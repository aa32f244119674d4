// The default overtime multiplier.
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/RuntimeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { MultiplierSheet } from './MultiplierSheet';
import { SettingRow } from './SettingRow';

export function MultiplierRow() {
    const { t } = useTranslation();
    const { formatDecimal } = useFormatters();
    const { defaultOvertimeMultiplier } = useSettings();
    return (
        <SettingRow
            icon="clock"
            title={t('settings.multiplier.title')}
            valueText={`×${formatDecimal(defaultOvertimeMultiplier)}`}
            renderSheet={(onDismiss) => <MultiplierSheet onDismiss={onDismiss} />}
        />
    );
}
