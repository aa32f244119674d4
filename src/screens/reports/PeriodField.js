// A report's period: the usual ones in one tap, and any other through the box.
import { useTranslation } from 'react-i18next';

import { FieldFrame, SegmentedChoice } from '../../components/ds';
import { useToday } from '../../context/RuntimeContext';
import { getPresetPeriod } from '../../domain/periodPresets';
import { createOptions } from '../../i18n/labels';
import { PeriodBox } from './PeriodBox';

const PRESETS = ['thisMonth', 'lastMonth', 'thisYear'];

export function PeriodField({ period, onChange }) {
    const { t } = useTranslation();
    const today = useToday();
    const selectedPreset = PRESETS.find((preset) => {
        const { from, to } = getPresetPeriod(preset, today);
        return from === period.from && to === period.to;
    });
    return (
        <FieldFrame label={t('common.period')}>
            <SegmentedChoice
                label={t('common.period')}
                options={createOptions(t, 'terms.period', PRESETS)}
                value={selectedPreset}
                onChange={(preset) => onChange(getPresetPeriod(preset, today))}
            />
            <PeriodBox period={period} onChange={onChange} />
        </FieldFrame>
    );
}
