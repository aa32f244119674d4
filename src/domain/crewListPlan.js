// Decides what each line of a crew list becomes, before anything is saved.
import { LedgerError } from './errors';
import { normalizeSearchText } from './search';

/** A line's own rate and pay basis come first. The shared rate applies only on its own basis. */
function applySharedValues(worker, sharedValues) {
    const payBasis = worker.payBasis ?? sharedValues.payBasis;
    const sharedRate = payBasis === sharedValues.payBasis ? sharedValues.rateMinorUnits : null;
    return {
        ...sharedValues,
        ...worker,
        payBasis,
        rateMinorUnits: worker.rateMinorUnits ?? sharedRate,
    };
}

/**
 * Returns the `lines` of parseCrewList, with the status `worker` replaced by `missingRate`, `new`
 * or `duplicate`. The last two have `input` for createWorkers, and a duplicate has either
 * `existingWorker` or `firstLineNumber`. Throws RATE_REQUIRED if no line has a rate.
 */
export function planCrewImport(lines, existingWorkers, sharedValues) {
    const workersByName = new Map(
        existingWorkers.map((worker) => [normalizeSearchText(worker.name), worker]),
    );
    const lineNumbersByName = new Map();

    function planWorker({ worker, ...line }) {
        const input = applySharedValues(worker, sharedValues);
        if (input.rateMinorUnits === null) {
            return { ...line, status: 'missingRate' };
        }
        const name = normalizeSearchText(worker.name);
        const existingWorker = workersByName.get(name);
        const firstLineNumber = lineNumbersByName.get(name);
        lineNumbersByName.set(name, firstLineNumber ?? line.lineNumber);
        const status = existingWorker || firstLineNumber ? 'duplicate' : 'new';
        return { ...line, status, input, existingWorker, firstLineNumber };
    }

    const rows = lines.map((line) => (line.status === 'worker' ? planWorker(line) : line));
    const isRateNeeded =
        sharedValues.rateMinorUnits === null && rows.some(({ status }) => status === 'missingRate');
    if (isRateNeeded && !rows.some(({ input }) => input)) {
        throw new LedgerError('RATE_REQUIRED', 'no line has a rate and rateMinorUnits is null', {
            field: 'rateMinorUnits',
        });
    }
    return rows;
}
