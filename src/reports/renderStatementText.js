// A worker's statement as short plain text, for a chat.
import { collapseWhitespace } from '../domain/search';
import { getPeriodLabel, joinDetails } from '../i18n/labels';
import {
    describeBalance,
    describeWorkerCash,
    listLaterLines,
    listSummaryLines,
} from './tables/workerStatement';

const MAX_LISTED_ITEM_COUNT = 10;

/** Lists the latest items, and counts the earlier ones. */
function listItems({ t, formatters, formatNumericDate }, records, describeRecord) {
    const count = records.length - MAX_LISTED_ITEM_COUNT;
    const items = records.slice(-MAX_LISTED_ITEM_COUNT).map((record) => {
        const amount = formatters.formatMoney(record.amountMinorUnits);
        return joinDetails(formatNumericDate(record.date), amount, describeRecord(record));
    });
    return count > 0 ? [t('reports.statement.earlierItems', { count }), ...items] : items;
}

/** Returns the details below each summary line, by the line's key. */
function listDetails(locale, { totals, adjustments, cashTransactions, today }) {
    const { t } = locale;
    const listCash = (type) =>
        listItems(
            locale,
            cashTransactions.filter((item) => item.type === type),
            (item) => describeWorkerCash(locale, item, today),
        );
    const workText = joinDetails(
        t('common.dayCount', { count: totals.dayCount }),
        t('common.hours', { hours: totals.hours }),
        totals.overtimeHours > 0 &&
            t('reports.statement.overtime', { hours: totals.overtimeHours }),
    );
    return {
        wages: [workText],
        adjustments: listItems(locale, adjustments, ({ type, reason }) =>
            joinDetails(t(`terms.adjustmentType.${type}`), collapseWhitespace(reason)),
        ),
        advances: listCash('advance'),
        payments: listCash('payment'),
    };
}

export function renderStatementText(locale, statement) {
    const { t, formatters } = locale;
    const details = listDetails(locale, statement);
    const renderLine = ({ key, label, amountMinorUnits }) => [
        `${label}: ${formatters.formatMoney(amountMinorUnits)}`,
        ...(details[key] ?? []).map((detail) => `  • ${detail}`),
    ];
    const summaryLines = listSummaryLines(locale, statement).filter(
        ({ key, amountMinorUnits }) => amountMinorUnits !== 0 || details[key]?.length > 0,
    );
    const closingLine = {
        label: t('reports.statement.closingBalance'),
        amountMinorUnits: statement.closingBalanceMinorUnits,
    };
    return [
        statement.worker.name,
        joinDetails(
            t('reports.types.workerStatement.name'),
            getPeriodLabel(t, formatters, statement.period),
        ),
        '',
        ...summaryLines.flatMap(renderLine),
        '',
        ...[closingLine, ...listLaterLines(locale, statement)].flatMap(renderLine),
        describeBalance(locale, statement),
    ].join('\n');
}
