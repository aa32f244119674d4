// A line is a row of loadPayrollRun with the user's choices: `isSelected`, `amountMinorUnits` and
// `method`.
import { sumBy } from '../../../domain/numbers';

/**
 * `edits` maps a workerId to the choices that differ from the defaults. An amount that the user
 * did not change follows the row's payable amount. Rows that are done come last.
 */
export function createPayrollLines(rows, edits) {
    const lines = rows.map((row) => {
        const edit = edits[row.worker.id] ?? {};
        return {
            ...row,
            isSelected: !row.isDone && (edit.isSelected ?? row.payableMinorUnits > 0),
            amountMinorUnits: edit.amountMinorUnits ?? row.payableMinorUnits,
            method: edit.method ?? row.method,
        };
    });
    return lines.sort((first, second) => first.isDone - second.isDone);
}

/** Returns what a save of `selectedLines` pays, by method. */
export function summarizePayments(selectedLines) {
    const sumMethod = (method) =>
        sumBy(selectedLines, (line) => (line.method === method ? line.amountMinorUnits : 0));
    const paidCount = selectedLines.filter((line) => line.amountMinorUnits > 0).length;
    return {
        paidCount,
        unpaidCount: selectedLines.length - paidCount,
        amountsByMethod: { cash: sumMethod('cash'), bank: sumMethod('bank') },
        totalMinorUnits: sumBy(selectedLines, (line) => line.amountMinorUnits),
    };
}

export function toWorkerPayment({ worker, amountMinorUnits, method, payableMinorUnits }) {
    return {
        workerId: worker.id,
        amountMinorUnits,
        method,
        expectedPayableMinorUnits: payableMinorUnits,
    };
}
