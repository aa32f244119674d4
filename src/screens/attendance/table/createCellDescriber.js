// What a grid cell shows and what a screen reader says for it.
import { getDayCode } from '../../../i18n/labels';
import { ATTENDANCE_TONES } from '../../../theme/tokens';

const MAX_LINE_COUNT = 2;

/**
 * Returns a function from a cell's entries to `{ code, tone, lineCount, description }`. It caches
 * its results, because thousands of cells share a few contents and translating is slow.
 */
export function createCellDescriber(t, formatters) {
    const cache = new Map();

    function describeEntry({ status, overtimeHours }) {
        const statusLabel = t(`terms.attendanceStatus.${status}`);
        return overtimeHours > 0
            ? `${statusLabel} +${t('common.hours', { hours: overtimeHours })}`
            : statusLabel;
    }

    function createContent(entries) {
        if (entries.length === 0) {
            return { code: '·', lineCount: 1, description: t('attendance.table.notMarked') };
        }
        const [firstCode, ...otherCodes] = entries.map((entry) => getDayCode(t, formatters, entry));
        return {
            code: [firstCode, otherCodes.join(' ')].join('\n').trim(),
            tone: entries.length > 1 ? 'accent' : ATTENDANCE_TONES[entries[0].status],
            lineCount: Math.min(entries.length, MAX_LINE_COUNT),
            description: entries.map(describeEntry).join(', '),
        };
    }

    return (entries) => {
        const key = entries.map((entry) => entry.status + entry.overtimeHours).join();
        if (!cache.has(key)) {
            cache.set(key, createContent(entries));
        }
        return cache.get(key);
    };
}
