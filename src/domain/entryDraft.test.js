import {
    applyExtraDayChoice,
    applyStatus,
    calculateDraftAmount,
    createEntryDraft,
    isDraftChanged,
    needsExtraDayChoice,
} from './entryDraft';

const DAILY_TERMS = {
    payBasis: 'daily',
    rateMinorUnits: 100_000,
    standardHours: 8,
    overtimeMultiplier: 1.5,
};
const STATUS_DEFAULTS = { standardHours: 8, lastOvertimeHours: 2 };

function createRow(values) {
    return {
        entry: null,
        assignedProjectId: null,
        otherEntries: [],
        payTerms: DAILY_TERMS,
        ...values,
    };
}

function createDraft(status, values) {
    return { ...applyStatus(createEntryDraft(createRow()), status, STATUS_DEFAULTS), ...values };
}

describe('applyStatus', () => {
    it.each([
        ['full', 8, 0],
        ['half', 4, 0],
        ['overtime', 8, 2],
        ['absent', 0, 0],
        ['leave', 0, 0],
    ])('gives %s %d hours and %d overtime hours', (status, hours, overtimeHours) => {
        expect(createDraft(status)).toMatchObject({ hours, overtimeHours });
    });

    it('keeps typed hours from full to overtime', () => {
        const draft = createDraft('full', { hours: 9 });

        expect(applyStatus(draft, 'overtime', STATUS_DEFAULTS).hours).toBe(9);
    });

    it('keeps typed overtime hours when overtime is chosen again', () => {
        const draft = createDraft('overtime', { overtimeHours: 5 });

        expect(applyStatus(draft, 'overtime', STATUS_DEFAULTS).overtimeHours).toBe(5);
    });
});

describe('isDraftChanged', () => {
    it('is false after a change back to the stored status', () => {
        const entry = { status: 'full', hours: 8, overtimeHours: 0, projectId: null, note: null };
        const row = createRow({ entry });
        const halfDraft = applyStatus(createEntryDraft(row), 'half', STATUS_DEFAULTS);

        expect(isDraftChanged(row, applyStatus(halfDraft, 'full', STATUS_DEFAULTS))).toBe(false);
    });
});

describe('calculateDraftAmount', () => {
    it('prices 16 overtime hours', () => {
        const draft = createDraft('overtime', { overtimeHours: 16 });

        expect(calculateDraftAmount(draft, DAILY_TERMS)).toBe(400_000);
    });

    it.each([
        ['blank hours', { hours: null }],
        ['unreadable hours', { hours: { text: 'x', errorCode: 'NOT_A_NUMBER' } }],
        ['blank overtime hours', { overtimeHours: null }],
        ['16.01 overtime hours', { hours: 1, overtimeHours: 16.01 }],
        ['24.01 hours in total', { hours: 22.01 }],
    ])('returns null for %s', (_description, values) => {
        expect(calculateDraftAmount(createDraft('overtime', values), DAILY_TERMS)).toBeNull();
    });
});

describe('needsExtraDayChoice', () => {
    const row = createRow({ otherEntries: [{ status: 'full' }] });

    it('is false for a half day beside a half day', () => {
        const halfRow = createRow({ otherEntries: [{ status: 'half' }] });

        expect(needsExtraDayChoice(halfRow, createDraft('half'))).toBe(false);
    });

    it('is true for a half day beside a full day', () => {
        expect(needsExtraDayChoice(row, createDraft('half'))).toBe(true);
    });

    it('stays false from an accepted full day to overtime', () => {
        const draft = applyExtraDayChoice(row, createDraft('full'), 'payBoth');

        expect(needsExtraDayChoice(row, applyStatus(draft, 'overtime', STATUS_DEFAULTS))).toBe(
            false,
        );
    });

    it('is true again from "Half at each" to a full day', () => {
        const draft = applyExtraDayChoice(row, createDraft('full'), 'halfAtEach');

        expect(needsExtraDayChoice(row, applyStatus(draft, 'full', STATUS_DEFAULTS))).toBe(true);
    });
});
