/** Returns the input of savePayrollRun that pays every worker in full for `period`. */
export async function createFullPayrollRun(services, period, paymentDate) {
    const { rows } = await services.payroll.loadPayrollRun({ period });
    const payments = rows.map(({ worker, payableMinorUnits }) => ({
        workerId: worker.id,
        amountMinorUnits: payableMinorUnits,
        expectedPayableMinorUnits: payableMinorUnits,
    }));
    return { period, paymentDate, payments };
}
