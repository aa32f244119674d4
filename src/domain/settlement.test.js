import { calculatePayable, findUnsettledPeriods } from './settlement';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };

describe('calculatePayable', () => {
    const account = {
        openingBalance: 0,
        earnings: [{ date: '2027-03-31', amountMinorUnits: 3000 }],
        advances: [],
        payments: [],
        cutoffDate: '2027-03-31',
        today: '2027-04-05',
    };
    const createItems = (date, amountMinorUnits) => [{ date, amountMinorUnits }];

    it.each([
        ['adds the opening balance', { openingBalance: 500 }, 3500],
        ['leaves out earnings after the cutoff', { cutoffDate: '2027-03-30' }, 0],
        [
            'subtracts an advance given after the cutoff',
            { advances: createItems('2027-04-02', 1000) },
            2000,
        ],
        ['leaves out a scheduled advance', { advances: createItems('2027-04-20', 1000) }, 3000],
        ['subtracts a scheduled payment', { payments: createItems('2027-04-30', 1000) }, 2000],
        ['is never negative', { advances: createItems('2027-03-02', 5000) }, 0],
        [
            'lets later earnings cover a later advance',
            {
                earnings: [...account.earnings, ...createItems('2027-04-01', 1000)],
                advances: createItems('2027-04-02', 1000),
            },
            3000,
        ],
    ])('%s', (_title, changes, expectedPayable) => {
        expect(calculatePayable({ ...account, ...changes })).toBe(expectedPayable);
    });
});

describe('findUnsettledPeriods', () => {
    it('returns the dates on both sides of a settlement', () => {
        const settlements = [{ periodFrom: '2027-03-10', periodTo: '2027-03-15' }];

        expect(findUnsettledPeriods(MARCH, settlements)).toEqual([
            { from: '2027-03-01', to: '2027-03-09' },
            { from: '2027-03-16', to: '2027-03-31' },
        ]);
    });

    it('returns nothing for a period inside a settlement', () => {
        const settlements = [{ periodFrom: '2027-02-15', periodTo: '2027-04-01' }];

        expect(findUnsettledPeriods(MARCH, settlements)).toEqual([]);
    });
});
