// Formatters for the chosen language and currency.
import { useMemo } from 'react';

import { useSettings, useToday } from '../context/RuntimeContext';
import { createFormatters } from '../i18n/formatters';

export function useFormatters() {
    const { locale, currency } = useSettings();
    const today = useToday();
    return useMemo(() => createFormatters({ locale, currency, today }), [locale, currency, today]);
}
