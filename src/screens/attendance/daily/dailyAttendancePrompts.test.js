import { screen } from '@testing-library/react-native';

import {
    createLedgerWithCrew,
    listStoredEntries,
    openDailyAttendance,
} from '../../../../test/support/attendance';
import {
    createLedgerWithWorker,
    createSite,
    MARCH,
    saveEntry,
    settlePeriod,
    TODAY,
} from '../../../../test/support/createLedger';
import { findControl, tap } from '../../../../test/support/renderApp';

describe('a daily worker already marked at another site', () => {
    async function openWithAliAtGebze(entry) {
        const ledger = await createLedgerWithCrew();
        const siteId = ledger.otherSite.id;
        await saveEntry(ledger.services, ledger.worker, TODAY, { siteId, ...entry });
        await openDailyAttendance(ledger);
        return ledger;
    }

    async function listAmounts(ledger, worker = ledger.worker) {
        return (await listStoredEntries(ledger, worker)).map((entry) => entry.amountMinorUnits);
    }

    it('gets a warning that names that site', async () => {
        await openWithAliAtGebze();

        await tap('Ali: Full');

        expect(screen.getByText(/^Ali: already marked at Gebze/)).toBeOnTheScreen();
    });

    it('is paid one day after "Half at each"', async () => {
        const ledger = await openWithAliAtGebze();

        await tap('Ali: Full');
        await tap('Half at each');
        await tap('Save attendance');

        expect(await listAmounts(ledger)).toEqual([50_000, 50_000]);
    });

    it('is not offered "Half at each" for a third site', async () => {
        const ledger = await createLedgerWithCrew();
        const { services, worker, otherSite } = ledger;
        const thirdSite = await createSite(services, { name: 'Kartal' });
        await saveEntry(services, worker, TODAY, { siteId: otherSite.id, status: 'half' });
        await saveEntry(services, worker, TODAY, { siteId: thirdSite.id, status: 'half' });
        await openDailyAttendance(ledger);

        await tap('Ali: Full');

        await findControl('Pay both');
        expect(screen.queryByText('Half at each')).toBeNull();
    });

    it('is paid both days without a second question', async () => {
        const ledger = await openWithAliAtGebze();

        await tap('Ali: Full');
        await tap('Pay both');
        await tap('Save attendance');

        expect(await listAmounts(ledger)).toEqual([100_000, 100_000]);
    });

    it('keeps the other full day if "Half at each" is changed to absent', async () => {
        const ledger = await openWithAliAtGebze();

        await tap('Ali: Full');
        await tap('Half at each');
        await tap('Ali: Absent');
        await tap('Save attendance');

        expect(await listAmounts(ledger)).toEqual([0, 100_000]);
    });

    it('stays unmarked if the warning is cancelled', async () => {
        await openWithAliAtGebze();

        await tap('Ali: Full');
        await tap('Cancel');

        expect(await findControl('Ali: Full')).not.toBeChecked();
    });

    it('gets a warning that "Half at each" removes overtime there', async () => {
        await openWithAliAtGebze({ status: 'overtime', overtimeHours: 2 });

        await tap('Ali: Full');

        expect(screen.getByText(/also removes the overtime there/)).toBeOnTheScreen();
    });

    it('gets "Half at each" from "Mark all full", and the others a full day', async () => {
        const ledger = await openWithAliAtGebze();

        await tap('Mark all full');
        await tap('Half at each');
        await tap('Save attendance');

        expect(await listAmounts(ledger)).toEqual([50_000, 50_000]);
        expect(await listAmounts(ledger, ledger.coworker)).toEqual([100_000]);
    });

    it('can be left out of "Mark all full"', async () => {
        await openWithAliAtGebze();

        await tap('Mark all full');
        await tap('Mark only the others');

        expect(await findControl('Ali: Full')).not.toBeChecked();
        expect(await findControl('Cem: Full')).toBeChecked();
    });
});

describe('a worker who started later', () => {
    it('is left out of "Mark all full" while the day has other rows', async () => {
        const ledger = await createLedgerWithCrew({ startDate: TODAY });
        await openDailyAttendance(ledger, '2027-04-01');

        await tap('Mark all full');

        expect(screen.getByText('Started later')).toBeOnTheScreen();
        expect(await findControl('Ali: Full')).not.toBeChecked();
    });

    it('is marked with a moved start date if the day has no other rows', async () => {
        const ledger = await createLedgerWithWorker({ startDate: TODAY });
        await openDailyAttendance(ledger, '2027-04-01');

        await tap('Mark all full');
        await tap('Save attendance');
        await tap('Move start date');

        expect(await listStoredEntries(ledger, ledger.worker, '2027-04-01')).toHaveLength(1);
    });
});

describe('a row in a paid period', () => {
    const PAID_DATE = '2027-03-05';

    async function openPaidDay() {
        const ledger = await createLedgerWithCrew();
        await saveEntry(ledger.services, ledger.worker, '2027-03-04');
        await settlePeriod(ledger, ledger.worker, MARCH);
        await openDailyAttendance(ledger, PAID_DATE);
        return ledger;
    }

    it('shows the lock on that worker only', async () => {
        await openPaidDay();

        expect(await screen.findAllByText('Paid and locked')).toHaveLength(1);
    });

    it('is left out of "Mark all full"', async () => {
        await openPaidDay();

        await tap('Mark all full');

        expect(await findControl('Ali: Full')).not.toBeChecked();
    });

    it('takes the tapped status once the settlement is reopened', async () => {
        const ledger = await openPaidDay();

        await tap('Ali: Half');
        await tap('Reopen settlement');
        await tap('Save attendance');

        expect(await listStoredEntries(ledger, ledger.worker, PAID_DATE)).toMatchObject([
            { status: 'half' },
        ]);
    });
});
