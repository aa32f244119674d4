// Picks a preset period, any month or any range.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../context/RuntimeContext';
import { MIN_DATE } from '../../domain/constants';
import { getEarlierDate, getMonth, getMonthPeriod } from '../../domain/dates';
import { getPresetPeriod } from '../../domain/periodPresets';
import { createOptions } from '../../i18n/labels';
import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';
import { ButtonRow } from './ButtonRow';
import { DateBox } from './DateBox';
import { FieldFrame } from './FieldFrame';
import { InlineAlert } from './InlineAlert';
import { ListSection } from './ListSection';
import { MonthStepper } from './MonthStepper';
import { SegmentedChoice } from './SegmentedChoice';

const DEFAULT_PRESETS = ['thisMonth', 'lastMonth', 'thisWeek', 'lastWeek'];

/** `presets` names periods of periodPresets.js. `onDismiss` precedes `onChange`. */
export function PeriodSheet({ period, presets = DEFAULT_PRESETS, onChange, onDismiss }) {
    const { t } = useTranslation();
    const today = useToday();
    const [range, setRange] = useState(
        period.from === MIN_DATE ? getMonthPeriod(getMonth(today)) : period,
    );
    const isReversed = range.from > range.to;
    const selectedPreset = presets.find((preset) => {
        const { from, to } = getPresetPeriod(preset, today);
        return (
            from === period.from && getEarlierDate(to, today) === getEarlierDate(period.to, today)
        );
    });

    function applyPeriod(chosenPeriod) {
        onDismiss();
        onChange(chosenPeriod);
    }

    return (
        <BottomSheet
            title={t('common.period')}
            footer={
                <ActionButton
                    label={t('common.apply')}
                    isDisabled={isReversed}
                    onPress={() => applyPeriod(range)}
                />
            }
            onDismiss={onDismiss}
        >
            <SegmentedChoice
                isGrid
                label={t('common.period')}
                options={createOptions(t, 'terms.period', presets)}
                value={selectedPreset}
                onChange={(preset) => applyPeriod(getPresetPeriod(preset, today))}
            />
            <ListSection title={t('common.otherDates')}>
                <MonthStepper
                    month={getMonth(range.from)}
                    onChange={(month) => setRange(getMonthPeriod(month))}
                />
            </ListSection>
            <ButtonRow>
                {['from', 'to'].map((bound) => (
                    <FieldFrame key={bound} label={t(`common.${bound}`)}>
                        <DateBox
                            label={t(`common.${bound}`)}
                            date={range[bound]}
                            onChange={(date) => setRange({ ...range, [bound]: date })}
                        />
                    </FieldFrame>
                ))}
            </ButtonRow>
            {isReversed ? (
                <InlineAlert tone="danger" message={t('errors.END_BEFORE_START')} />
            ) : null}
        </BottomSheet>
    );
}
