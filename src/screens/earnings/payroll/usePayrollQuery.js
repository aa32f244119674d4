// Loads a payroll run. Without `period` it takes last month, or this month if nobody listed had
// started by then, and keeps that choice on every reload.
import { useRef, useState } from 'react';

import { useServices, useToday } from '../../../context/RuntimeContext';
import { getPresetPeriod } from '../../../domain/periodPresets';
import { useAsyncQuery } from '../../../hooks/useAsyncQuery';

/**
 * Returns the query with the `period` to show, and `markOutdated()`, which hides the current rows
 * until their reload ends.
 */
export function usePayrollQuery({ period, siteId, isEnabled }) {
    const { loadPayrollRun } = useServices().payroll;
    const today = useToday();
    const defaultPeriod = useRef(null);
    const [outdatedRun, setOutdatedRun] = useState(null);

    async function loadRun() {
        if (!period && !defaultPeriod.current) {
            const lastMonth = getPresetPeriod('lastMonth', today);
            const run = await loadPayrollRun({ period: lastMonth, siteId });
            if (run.rows.some(({ worker }) => worker.startDate <= lastMonth.to)) {
                defaultPeriod.current = lastMonth;
                return run;
            }
            defaultPeriod.current = getPresetPeriod('thisMonth', today);
        }
        return loadPayrollRun({ period: period ?? defaultPeriod.current, siteId });
    }

    const query = useAsyncQuery(loadRun, [period, siteId], { isEnabled });
    return {
        ...query,
        period: query.data?.period ?? period ?? getPresetPeriod('lastMonth', today),
        data: query.data === outdatedRun ? undefined : query.data,
        markOutdated: () => setOutdatedRun(query.data),
    };
}
