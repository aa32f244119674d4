// Every kind of record, in pages that continue from a key. A filter is `{ period, siteId }`.
import { combineConditions } from './rows';

const selectName = (tableName, idExpression) =>
    `(SELECT name FROM ${tableName} WHERE id = ${idExpression})`;

const SITE_NAME = `${selectName('sites', 'record.siteId')} AS siteName`;
const PROJECT_NAME = `${selectName('projects', 'record.projectId')} AS projectName`;
const WORKER_NAME = `${selectName('workers', 'record.workerId')} AS workerName`;
const ALL_NAMES = [WORKER_NAME, SITE_NAME, PROJECT_NAME];
const SITE_WORKER_IDS = '(SELECT workerId FROM assignments WHERE siteId = ?)';
const IN_PERIOD = 'date >= ? AND date <= ?';

/** Selects a history event's JSON values, with names in place of the site's and project's ids. */
const selectNamedValues = (column) => `json_replace(${column},
    '$.siteId', ${selectName('sites', `${column} ->> 'siteId'`)},
    '$.projectId', ${selectName('projects', `${column} ->> 'projectId'`)}) AS ${column}Json`;

// `keys` is unique and, for the large tables, follows an index. A source without
// `periodCondition` is listed whole.
const SOURCES = {
    sites: { table: 'sites', keys: ['sortKey', 'id'], siteCondition: 'id = ?' },
    projects: { table: 'projects', keys: ['siteId', 'sortKey', 'id'], columns: [SITE_NAME] },
    workers: {
        table: 'workers',
        keys: ['sortKey', 'id'],
        columns: [`${selectName('sites', 'record.defaultSiteId')} AS siteName`],
        siteCondition: `id IN ${SITE_WORKER_IDS}`,
    },
    payTerms: {
        table: 'pay_terms',
        keys: ['workerId', 'effectiveFrom'],
        columns: [WORKER_NAME],
        siteCondition: `workerId IN ${SITE_WORKER_IDS}`,
    },
    assignments: {
        table: 'assignments',
        keys: ['workerId', 'fromDate', 'rowid'],
        columns: ALL_NAMES,
        periodCondition: 'ifnull(toDate >= ?, true) AND fromDate <= ?',
    },
    entries: {
        table: 'attendance_entries',
        keys: ['date', 'siteId', 'status', 'workerId'],
        columns: ALL_NAMES,
        periodCondition: IN_PERIOD,
    },
    dayLogs: {
        table: 'day_logs',
        keys: ['siteId', 'date'],
        columns: [SITE_NAME],
        periodCondition: IN_PERIOD,
    },
    adjustments: {
        table: 'adjustments',
        keys: ['date', 'rowid'],
        columns: ALL_NAMES,
        periodCondition: IN_PERIOD,
    },
    cashTransactions: {
        table: 'cash_transactions',
        keys: ['date', 'sequence'],
        columns: [
            ...ALL_NAMES,
            '(SELECT periodFrom FROM settlements WHERE id = record.settlementId) AS settlementFrom',
            'effectiveDate AS settlementTo',
        ],
        periodCondition: IN_PERIOD,
    },
    settlements: {
        table: 'settlements',
        keys: ['workerId', 'periodTo'],
        columns: [WORKER_NAME],
        periodCondition: 'periodTo >= ? AND periodFrom <= ?',
        siteCondition: `workerId IN ${SITE_WORKER_IDS}`,
    },
    reminders: { table: 'reminders', keys: ['fireAt', 'id'], columns: [WORKER_NAME, SITE_NAME] },
    historyEvents: {
        table: 'history_events',
        keys: ['sequence'],
        columns: [
            WORKER_NAME,
            `${selectName('workers', 'record.previousWorkerId')} AS previousWorkerName`,
            selectNamedValues('oldValues'),
            selectNamedValues('newValues'),
        ],
        periodCondition: "date(createdAt / 1000, 'unixepoch', 'localtime') BETWEEN ? AND ?",
        siteCondition: "? IN (oldValues ->> 'siteId', newValues ->> 'siteId')",
    },
};

export const RECORD_KINDS = Object.keys(SOURCES);

function listConditions({ periodCondition, siteCondition = 'siteId = ?' }, { period, siteId }) {
    return [
        periodCondition ? [periodCondition, period.from, period.to] : ['true'],
        [siteCondition, siteId],
    ];
}

export async function countRecords(connection, kind, filter) {
    const where = combineConditions(listConditions(SOURCES[kind], filter));
    const { rowCount } = await connection.getFirstRow(
        `SELECT count(*) AS rowCount FROM ${SOURCES[kind].table} WHERE ${where.sql}`,
        where.parameters,
    );
    return rowCount;
}

/** Returns up to `limit` records after `cursor`, the last record of the previous page. */
export function listRecords(connection, kind, filter, { cursor, limit }) {
    const { table, keys, columns = [] } = SOURCES[kind];
    // The cursor replaces the period's start, so that the index scan starts at the cursor.
    const from = cursor && keys[0] === 'date' ? cursor.date : filter.period.from;
    const where = combineConditions([
        [`(${keys}) > (${keys.map(() => '?')})`, ...keys.map((key) => cursor?.[key])],
        ...listConditions(SOURCES[kind], { ...filter, period: { ...filter.period, from } }),
    ]);
    const selection = ['*', ...columns, ...(keys.includes('rowid') ? ['rowid AS rowid'] : [])];
    return connection.execute(
        `SELECT ${selection} FROM ${table} AS record WHERE ${where.sql} ORDER BY ${keys} LIMIT ?`,
        [...where.parameters, limit],
    );
}
