// The one error type for rule violations. `code` selects the user's message in i18n.

export class LedgerError extends Error {
    /** `parameters` fills the translated message; `parameters.field` names a form field. */
    constructor(code, message, parameters = {}) {
        super(`${code}: ${message}`);
        this.name = 'LedgerError';
        this.code = code;
        this.parameters = parameters;
    }
}

/** A write that the user may confirm: repeat it with `code` in `acceptedWarnings`. */
export class LedgerWarning extends LedgerError {}

/** Throws a LedgerWarning unless `writeOptions.acceptedWarnings` includes `code`. */
export function assertWarningAccepted(writeOptions, code, message, parameters) {
    if (!writeOptions?.acceptedWarnings?.includes(code)) {
        throw new LedgerWarning(code, message, parameters);
    }
}
