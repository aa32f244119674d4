// A FilterChip with its PeriodSheet.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_DATE } from '../../domain/constants';
import { useFormatters } from '../../hooks/useFormatters';
import { getPeriodLabel } from '../../i18n/labels';
import { FilterChip } from './FilterChip';
import { PeriodSheet } from './PeriodSheet';

export function PeriodChip({ period, presets, onChange }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <FilterChip
                label={t('common.period')}
                text={getPeriodLabel(t, formatters, period)}
                isActive={period.from !== MIN_DATE}
                onPress={() => setIsOpen(true)}
            />
            {isOpen ? (
                <PeriodSheet
                    period={period}
                    presets={presets}
                    onChange={onChange}
                    onDismiss={() => setIsOpen(false)}
                />
            ) : null}
        </>
    );
}
