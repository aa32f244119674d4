// One table for each kind of record, from the rows of listRecords.
import { lightFormat } from 'date-fns/lightFormat';

import { MIN_DATE } from '../../domain/constants';
import { createTable, createTotalRows, defineColumn, defineSummedColumn } from '../tableModel';
import { listCashColumns } from './cashBook';
import { describeHistoryValues } from './describeHistoryValues';

/** A column that shows the record's `field` as it is stored. */
function defineField(key, type, field = key) {
    return defineColumn(key, type, (record) => record[field]);
}

function defineSummedField(key, type, field = key) {
    return defineSummedColumn(key, type, (record) => record[field]);
}

/** A column that shows the translation `<keyPrefix>.<the record's field>`. */
function defineTerm({ getLabel }, key, keyPrefix, field = key) {
    return defineColumn(key, 'text', (record) => getLabel(`${keyPrefix}.${record[field]}`));
}

function defineFlag({ getLabel }, key) {
    return defineColumn(key, 'text', (record) =>
        getLabel(record[key] ? 'reports.yes' : 'reports.no'),
    );
}

const NAME = defineField('name', 'text');
const DATE = defineField('date', 'date');
const NOTE = defineField('note', 'text');
const WORKER = defineField('worker', 'text', 'workerName');
const SITE = defineField('site', 'text', 'siteName');
const PROJECT = defineField('project', 'text', 'projectName');
const CREATED_AT = defineColumn('createdAt', 'dateTime', (record) =>
    lightFormat(record.createdAt, "yyyy-MM-dd'T'HH:mm"),
);
const RATE = defineField('rate', 'money', 'rateMinorUnits');
const OVERTIME_TERMS = [
    defineField('standardHours', 'number'),
    defineField('overtimeMultiplier', 'number'),
];

/** Leaves a column empty for an entry without overtime, whose amount does not depend on it. */
function limitToOvertime(column) {
    return {
        ...column,
        getValue: (entry) => (entry.overtimeHours > 0 ? column.getValue(entry) : null),
    };
}

const COLUMN_LISTS = {
    sites: (locale) => [
        NAME,
        defineField('client', 'text'),
        defineTerm(locale, 'status', 'terms.siteStatus'),
        defineField('from', 'date', 'startDate'),
        defineField('to', 'date', 'endDate'),
        defineColumn('location', 'text', ({ latitude, longitude }) =>
            latitude === null ? null : `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`,
        ),
        defineField('addressNote', 'text'),
    ],
    projects: (locale) => [SITE, NAME, defineTerm(locale, 'status', 'terms.siteStatus')],
    workers: (locale) => [
        defineField('fullName', 'text', 'name'),
        defineTerm(locale, 'type', 'terms.workerType'),
        defineField('phone', 'text'),
        SITE,
        defineFlag(locale, 'isActive'),
        defineField('from', 'date', 'startDate'),
        defineSummedField('openingBalance', 'money', 'openingBalanceMinorUnits'),
        defineField('note', 'text', 'notes'),
    ],
    payTerms: (locale) => [
        WORKER,
        // A worker's first terms start at MIN_DATE, which stands for "from the beginning".
        defineColumn('effectiveFrom', 'date', ({ effectiveFrom }) =>
            effectiveFrom === MIN_DATE ? null : effectiveFrom,
        ),
        defineTerm(locale, 'payBasis', 'terms.payBasis'),
        RATE,
        ...OVERTIME_TERMS,
    ],
    assignments: () => [
        WORKER,
        SITE,
        PROJECT,
        defineField('from', 'date', 'fromDate'),
        defineField('to', 'date', 'toDate'),
    ],
    entries: (locale) => [
        DATE,
        WORKER,
        SITE,
        PROJECT,
        defineTerm(locale, 'status', 'terms.attendanceStatus'),
        defineSummedField('hours', 'number'),
        limitToOvertime(defineSummedField('overtimeHours', 'number')),
        defineTerm(locale, 'payBasis', 'terms.payBasis'),
        RATE,
        ...OVERTIME_TERMS.map(limitToOvertime),
        defineSummedField('amount', 'money', 'amountMinorUnits'),
        NOTE,
    ],
    dayLogs: (locale) => [
        DATE,
        SITE,
        defineFlag(locale, 'isWeatherStoppage'),
        defineField('weatherCode', 'number'),
        defineField('maxTemperatureCelsius', 'number'),
        defineField('minTemperatureCelsius', 'number'),
        defineField('precipitationMm', 'number'),
        defineField('maxWindSpeedKmh', 'number'),
        NOTE,
    ],
    adjustments: (locale) => [
        DATE,
        WORKER,
        defineTerm(locale, 'type', 'terms.adjustmentType'),
        defineField('reason', 'text'),
        SITE,
        PROJECT,
        defineSummedField('amount', 'money', 'signedAmountMinorUnits'),
    ],
    cashTransactions: listCashColumns,
    settlements: (locale) => [
        WORKER,
        defineField('from', 'date', 'periodFrom'),
        defineField('to', 'date', 'periodTo'),
        defineSummedField('earned', 'money', 'grossMinorUnits'),
        defineSummedField('advances', 'money', 'advancesMinorUnits'),
        defineSummedField('paid', 'money', 'paymentsMinorUnits'),
        defineSummedField('net', 'money', 'netMinorUnits'),
        defineTerm(locale, 'status', 'terms.settlementStatus'),
        CREATED_AT,
    ],
    reminders: (locale) => [
        defineField('title', 'text'),
        defineTerm(locale, 'type', 'reminders.type'),
        defineField('fireAt', 'dateTime'),
        defineTerm(locale, 'repeat', 'reminders.repeat'),
        WORKER,
        SITE,
        defineFlag(locale, 'isEnabled'),
    ],
    historyEvents: (locale) => [
        CREATED_AT,
        defineTerm(locale, 'recordType', 'history.record'),
        defineTerm(locale, 'action', 'reports.historyAction'),
        defineColumn('worker', 'text', ({ workerName, previousWorkerName }) =>
            previousWorkerName ? `${previousWorkerName} → ${workerName}` : workerName,
        ),
        ...['oldValues', 'newValues'].map((key) =>
            defineColumn(key, 'text', (event) =>
                describeHistoryValues(locale, event.recordType, event[`${key}Json`]),
            ),
        ),
    ],
};

/** Returns one page of a kind's table. Its totals continue those of `previousPage`. */
export function buildRecordPage(locale, kind, records, previousPage) {
    const page = createTable(locale, {
        name: locale.t(`reports.tables.${kind}`),
        columns: COLUMN_LISTS[kind](locale),
        records,
        notes: kind === 'dayLogs' ? [locale.t('reports.notes.weatherSource')] : [],
        isDense: true,
        isFilterable: true,
    });
    const totalRows = page.totalRows.concat(previousPage?.totalRows ?? []);
    return { ...page, totalRows: createTotalRows(locale, page.columns, totalRows) };
}
