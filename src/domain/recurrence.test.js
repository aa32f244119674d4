import {
    getLastOccurrence,
    getNextOccurrences,
    toDateTimeString,
    toRecurrence,
} from './recurrence';

function listNextTimes(fireAt, repeat, now, occurrenceCount) {
    const recurrence = toRecurrence({ fireAt, repeat });
    return getNextOccurrences(recurrence, new Date(now), occurrenceCount).map(toDateTimeString);
}

describe('getNextOccurrences', () => {
    it('follows 31 January with 28 February, 31 March and 30 April', () => {
        expect(listNextTimes('2027-01-31T09:00', 'monthly', '2027-01-31T10:00', 3)).toEqual([
            '2027-02-28T09:00',
            '2027-03-31T09:00',
            '2027-04-30T09:00',
        ]);
    });

    it('uses 29 February in a leap year', () => {
        expect(listNextTimes('2027-01-31T09:00', 'monthly', '2028-02-01T00:00', 1)).toEqual([
            '2028-02-29T09:00',
        ]);
    });

    // Istanbul's clocks went forward on 29 March 2015 and back on 8 November 2015.
    it.each([
        ['2015-03-24T09:00', '2015-03-31T09:00', 167],
        ['2015-11-03T09:00', '2015-11-10T09:00', 169],
    ])('keeps a weekly %s at 09:00 across a daylight-saving change', (fireAt, next, hourCount) => {
        const recurrence = toRecurrence({ fireAt, repeat: 'weekly' });

        const [occurrence] = getNextOccurrences(recurrence, recurrence.fireAt, 1);

        expect(toDateTimeString(occurrence)).toBe(next);
        expect((occurrence - recurrence.fireAt) / 3_600_000).toBe(hourCount);
    });

    it('returns to its local time after a day on which that time does not exist', () => {
        expect(listNextTimes('2015-03-28T03:30', 'daily', '2015-03-28T12:00', 2)).toEqual([
            '2015-03-29T04:30',
            '2015-03-30T03:30',
        ]);
    });

    it('starts a repeat at a future fireAt', () => {
        expect(listNextTimes('2027-05-01T09:00', 'daily', '2027-04-06T08:00', 1)).toEqual([
            '2027-05-01T09:00',
        ]);
    });

    it.each([
        ['2027-04-06T08:59:59', '2027-04-06T09:00'],
        ['2027-04-06T09:00:00', '2027-04-07T09:00'],
    ])('at %s gives a daily reminder from years ago the time %s', (now, expectedTime) => {
        expect(listNextTimes('2001-01-01T09:00', 'daily', now, 1)).toEqual([expectedTime]);
    });

    it('gives a single reminder one occurrence', () => {
        expect(listNextTimes('2027-04-06T09:00', 'none', '2027-04-06T08:00', 5)).toHaveLength(1);
    });

    it('gives a single reminder none after its time', () => {
        expect(listNextTimes('2027-04-06T09:00', 'none', '2027-04-06T09:00', 5)).toEqual([]);
    });
});

describe('getLastOccurrence', () => {
    it.each([
        ['none', '2027-01-31T09:00'],
        ['daily', '2027-03-30T09:00'],
        ['weekly', '2027-03-28T09:00'],
        ['monthly', '2027-02-28T09:00'],
    ])('finds the latest past occurrence for repeat=%s', (repeat, expectedTime) => {
        const recurrence = toRecurrence({ fireAt: '2027-01-31T09:00', repeat });

        expect(getLastOccurrence(recurrence, new Date('2027-03-31T08:00'))).toEqual(
            new Date(expectedTime),
        );
    });

    it('returns null before the first occurrence', () => {
        const recurrence = toRecurrence({ fireAt: '2027-04-06T09:00', repeat: 'daily' });

        expect(getLastOccurrence(recurrence, new Date('2027-04-06T08:00'))).toBeNull();
    });
});
