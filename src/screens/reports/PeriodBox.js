// A SelectBox with its PeriodSheet.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodSheet, SelectBox } from '../../components/ds';
import { useFormatters } from '../../hooks/useFormatters';
import { getPeriodLabel } from '../../i18n/labels';

const PRESETS = [
    'thisMonth',
    'lastMonth',
    'thisWeek',
    'lastWeek',
    'thisYear',
    'lastYear',
    'lastSixMonths',
    'allDates',
];

export function PeriodBox({ period, onChange }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <SelectBox
                icon="calendar"
                label={t('common.period')}
                text={getPeriodLabel(t, formatters, period)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen ? (
                <PeriodSheet
                    period={period}
                    presets={PRESETS}
                    onChange={onChange}
                    onDismiss={() => setIsOpen(false)}
                />
            ) : null}
        </>
    );
}
