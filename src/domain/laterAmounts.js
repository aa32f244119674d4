// What leads from a statement's closing balance to the amount that is payable today.

/** Returns `{ id, minorUnits }` for each non-zero change to the result from after the period. */
export function listLaterAmounts(statement) {
    return [
        { id: 'laterSettled', minorUnits: statement.laterSettledMinorUnits },
        { id: 'laterAdvances', minorUnits: -statement.laterAdvancesMinorUnits },
        { id: 'laterPayments', minorUnits: -statement.laterPaymentsMinorUnits },
        { id: 'laterScheduled', minorUnits: -statement.laterScheduledMinorUnits },
        { id: 'laterEarnings', minorUnits: statement.laterEarningsMinorUnits },
    ].filter(({ minorUnits }) => minorUnits !== 0);
}
