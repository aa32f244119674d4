import { calculateEntryAmount } from './earnings';

const DAILY = {
    payBasis: 'daily',
    rateMinorUnits: 100_000,
    standardHours: 8,
    overtimeMultiplier: 1.5,
    hours: 8,
    overtimeHours: 0,
};
const HOURLY = { ...DAILY, payBasis: 'hourly', rateMinorUnits: 15_000 };

it.each([
    ['a daily overtime day', { ...DAILY, status: 'overtime', overtimeHours: 2 }, 137_500],
    [
        'overtime without rounding the hourly rate',
        { ...DAILY, standardHours: 7.5, status: 'overtime', overtimeHours: 2 },
        140_000,
    ],
    [
        'half of an odd rate, rounded up',
        { ...DAILY, rateMinorUnits: 102_409, status: 'half' },
        51_205,
    ],
    ['a daily full day, whatever its hours', { ...DAILY, status: 'full', hours: 5 }, 100_000],
    ['an hourly overtime day', { ...HOURLY, status: 'overtime', overtimeHours: 2 }, 165_000],
    ['an hourly half day by its hours', { ...HOURLY, status: 'half', hours: 4 }, 60_000],
    [
        'fractional hours, rounded half up',
        { ...HOURLY, rateMinorUnits: 1005, status: 'full', hours: 1.1 },
        1106,
    ],
    ['nothing for hourly leave with hours left in the field', { ...HOURLY, status: 'leave' }, 0],
    ['nothing for an absence', { ...DAILY, status: 'absent' }, 0],
    [
        'the highest rate exactly',
        {
            ...DAILY,
            rateMinorUnits: 999_999_999,
            standardHours: 0.07,
            overtimeMultiplier: 3,
            status: 'overtime',
            overtimeHours: 16,
        },
        686_714_285_028,
    ],
])('pays %s', (_title, entry, expectedMinorUnits) => {
    expect(calculateEntryAmount(entry)).toBe(expectedMinorUnits);
});

it('pays 588.00 for the 46-hour week of 29 CFR 778.110', () => {
    const day = { ...HOURLY, rateMinorUnits: 1200, status: 'full' };

    const total =
        4 * calculateEntryAmount(day) +
        calculateEntryAmount({ ...day, status: 'overtime', overtimeHours: 6 });

    expect(total).toBe(58_800);
});

it('throws for a rate that is not in integer minor units', () => {
    expect(() => calculateEntryAmount({ ...DAILY, rateMinorUnits: 10.5, status: 'full' })).toThrow(
        'safe integer',
    );
});
