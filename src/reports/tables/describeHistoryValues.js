// The old or new values of a history event, as one line of text.

// The `terms` section that translates the value of a field, or of one record type's field.
const TERM_SECTIONS = {
    method: 'method',
    payBasis: 'payBasis',
    'entry.status': 'attendanceStatus',
    'settlement.status': 'settlementStatus',
    'adjustment.type': 'adjustmentType',
    'cashTransaction.type': 'cashType',
};
const DATE_FIELDS = ['date', 'effectiveDate', 'effectiveFrom', 'periodFrom', 'periodTo'];
// The fields that `history.field` has no label for.
const LABEL_KEYS = {
    effectiveFrom: 'reports.columns.effectiveFrom',
    periodFrom: 'common.from',
    periodTo: 'common.to',
};

function formatValue(locale, recordType, field, value) {
    const section = TERM_SECTIONS[field] ?? TERM_SECTIONS[`${recordType}.${field}`];
    if (section) {
        return locale.getLabel(`terms.${section}.${value}`);
    }
    if (field === 'category') {
        return locale.getCategory(value);
    }
    if (DATE_FIELDS.includes(field)) {
        return locale.formatNumericDate(value);
    }
    if (field.endsWith('MinorUnits')) {
        return locale.formatters.formatMoney(value);
    }
    return typeof value === 'number' ? locale.formatters.formatDecimal(value) : value;
}

/** `valuesJson` is null for the new values of a deletion. */
export function describeHistoryValues(locale, recordType, valuesJson) {
    if (valuesJson === null) {
        return null;
    }
    const values = JSON.parse(valuesJson);
    return Object.entries(values)
        .filter(
            ([field, value]) =>
                value !== null && !(field === 'effectiveDate' && value === values.date),
        )
        .map(([field, value]) => {
            const label = locale.getLabel(LABEL_KEYS[field] ?? `history.field.${field}`);
            return `${label}: ${formatValue(locale, recordType, field, value)}`;
        })
        .join(' · ');
}
