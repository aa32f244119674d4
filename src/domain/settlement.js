// What a worker is owed, and which dates a settlement may cover. See docs/money-rules.md.
import { getEarlierDate, shiftDate } from './dates';
import { sumBy } from './numbers';

function sumUpTo(items, lastDate) {
    return sumBy(items, (item) => (item.date <= lastDate ? item.amountMinorUnits : 0));
}

/** Every payment counts, whatever its date, so that a scheduled payment is not paid twice. */
function calculateUnpaidAmount({ openingBalance, earnings, advances, payments }, date) {
    const paid = sumBy(payments, (payment) => payment.amountMinorUnits);
    return openingBalance + sumUpTo(earnings, date) - sumUpTo(advances, date) - paid;
}

/** Returns the payable amount with the steps to it. `lowestUnpaid` may be negative. */
export function calculatePayableSteps(account) {
    const unpaidAtCutoff = calculateUnpaidAmount(account, account.cutoffDate);
    const lowestUnpaid = Math.min(unpaidAtCutoff, calculateUnpaidAmount(account, account.today));
    return { unpaidAtCutoff, lowestUnpaid, payable: Math.max(0, lowestUnpaid) };
}

/**
 * Returns the part of a negative `lowestUnpaid` that the worker really owes, at the period's end or
 * today. The rest is a payment for later work: 3,000 paid in April is no debt for March if April
 * has earned it. Neither balance counts scheduled payments.
 */
export function calculateDebt({ lowestUnpaid, closingBalance, currentBalance }) {
    return Math.max(0, Math.min(-lowestUnpaid, Math.max(-closingBalance, -currentBalance)));
}

/**
 * `account` is `{ openingBalance, earnings, advances, payments, cutoffDate, today }`. Each list holds
 * `{ date, amountMinorUnits }`, and may be pre-aggregated.
 */
export function calculatePayable(account) {
    return calculatePayableSteps(account).payable;
}

/** Returns the parts of `period` outside `settlements`, which are sorted by periodFrom. */
export function findUnsettledPeriods(period, settlements) {
    const periods = [];
    let from = period.from;
    for (const { periodFrom, periodTo } of settlements) {
        if (periodFrom > from) {
            periods.push({ from, to: getEarlierDate(shiftDate(periodFrom, -1), period.to) });
        }
        if (periodTo >= period.to) {
            return periods;
        }
        from = shiftDate(periodTo, 1);
    }
    return [...periods, { from, to: period.to }];
}

export function getSettlementPeriod(settlement) {
    return { from: settlement.periodFrom, to: settlement.periodTo };
}

/** Returns the figures that a settlement stores, from the worker's totals for its period. */
export function getSettlementFigures({ earnedMinorUnits, advancesMinorUnits, paymentsMinorUnits }) {
    return {
        grossMinorUnits: earnedMinorUnits,
        advancesMinorUnits,
        paymentsMinorUnits,
        netMinorUnits: earnedMinorUnits - advancesMinorUnits - paymentsMinorUnits,
    };
}

/** Sums the positive and the negative `balanceMinorUnits` of `accounts` apart. */
export function sumBalances(accounts) {
    return {
        owedToWorkersMinorUnits: sumBy(accounts, (item) => Math.max(0, item.balanceMinorUnits)),
        owedByWorkersMinorUnits: sumBy(accounts, (item) => Math.max(0, -item.balanceMinorUnits)),
    };
}
