// One month of the attendance table, from the result of loadAttendanceTable.
import { decodeEntriesByDate } from '../../domain/attendanceTable';
import { getMonth, getWeekday, SUNDAY } from '../../domain/dates';
import { getDayCode, joinDetails } from '../../i18n/labels';
import {
    createLabelledRow,
    createTable,
    defineColumn,
    listApprovalLabels,
    ROW_NUMBER_COLUMN,
    SIGNATURE_COLUMN,
} from '../tableModel';

const STOPPAGE_MARK = '*';
const TOTAL_COLUMNS = [
    ['dayCount', 'number'],
    ['overtimeHours', 'number'],
    ['leaveCount', 'number'],
    ['absenceCount', 'number'],
    ['wagesMinorUnits', 'money'],
];

function createDayColumn({ formatters, getLabel }, { date, isWeatherStoppage }) {
    const getCodes = ({ entriesByDate }) =>
        entriesByDate
            .get(date)
            ?.map((entry) => getDayCode(getLabel, formatters, entry))
            .join('/');
    return {
        ...defineColumn(date, 'code', getCodes),
        label: Number(date.slice(8)) + (isWeatherStoppage ? STOPPAGE_MARK : ''),
        caption: formatters.formatDatePattern(date, 'EEEEEE'),
        isShaded: getWeekday(date) === SUNDAY,
    };
}

export function buildAttendanceTable(locale, { period, days, rows, totals }) {
    const { t, formatters } = locale;
    const columns = [
        ROW_NUMBER_COLUMN,
        defineColumn('fullName', 'text', (row) => row.name),
        ...days.map((day) => createDayColumn(locale, day)),
        ...TOTAL_COLUMNS.map(([key, type]) => ({
            ...defineColumn(key, type, (row) => row[key]),
            label: t(`reports.attendance.${key}`),
        })),
        SIGNATURE_COLUMN,
    ];
    const dayTotals = Object.fromEntries(days.map((day) => [day.date, day.dayCount || null]));
    return createTable(locale, {
        name: formatters.formatMonth(getMonth(period.from)),
        columns,
        records: rows.map((row) => ({
            ...row,
            entriesByDate: decodeEntriesByDate(row),
        })),
        totalRows: [createLabelledRow(columns, t('common.total'), { ...totals, ...dayTotals })],
        legend: joinDetails(
            t('terms.dayCodeLegend'),
            t('reports.attendance.twoSitesLegend'),
            `${STOPPAGE_MARK} ${t('reports.attendance.stoppageLegend')}`,
        ),
        signatureLabels: listApprovalLabels(locale),
        startsPage: true,
        isDense: true,
    });
}
