// Asks how to pay daily workers who are already marked at another site that day.
import { requestChoice } from '../../../context/confirmationStore';
import { isWorkedStatus } from '../../../domain/attendance';

/** Resolves with `halfAtEach`, `payBoth`, `skip` (only if `canSkip`), or null if cancelled. */
export function requestExtraDayChoice(t, rows, { canSkip } = {}) {
    const otherEntries = rows
        .flatMap((row) => row.otherEntries)
        .filter((entry) => isWorkedStatus(entry.status));
    // With a third site, a half day at each is still more than one day.
    const canHalve = otherEntries.length === rows.length;
    const sentences = [
        t('warnings.OVER_ONE_DAY.message', {
            workerNames: rows.map((row) => row.name),
            siteNames: [...new Set(otherEntries.map((entry) => entry.siteName))],
        }),
        canHalve &&
            otherEntries.some((entry) => entry.status === 'overtime') &&
            t('attendance.extraDay.dropsOvertime'),
    ];
    const choices = [
        canHalve && {
            value: 'halfAtEach',
            label: t('attendance.extraDay.halfAtEach'),
            variant: 'primary',
        },
        { value: 'payBoth', label: t('warnings.OVER_ONE_DAY.confirm'), variant: 'secondary' },
        canSkip && { value: 'skip', label: t('attendance.extraDay.skip'), variant: 'secondary' },
    ];
    return requestChoice({
        title: t('warnings.OVER_ONE_DAY.title'),
        message: sentences.filter(Boolean).join(' '),
        choices: choices.filter(Boolean),
    });
}
