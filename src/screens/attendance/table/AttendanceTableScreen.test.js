import { screen } from '@testing-library/react-native';

import {
    chooseSite,
    createLedgerWithCrew,
    openAttendanceTable,
} from '../../../../test/support/attendance';
import {
    createLedgerWithWorker,
    MARCH,
    saveEntry,
    settlePeriod,
    TODAY,
} from '../../../../test/support/createLedger';
import { findControl, tap } from '../../../../test/support/renderApp';

const DATE = '2027-04-02';

async function openWithThreeEntries() {
    const ledger = await createLedgerWithCrew();
    const { services, worker, coworker, otherSite } = ledger;
    await saveEntry(services, worker, '2027-04-01', { status: 'overtime', overtimeHours: 2 });
    await saveEntry(services, worker, DATE);
    await saveEntry(services, coworker, DATE, { status: 'half', siteId: otherSite.id });
    await openAttendanceTable(ledger);
}

it('summarizes the workers, days and wages of the month', async () => {
    await openWithThreeEntries();

    expect(await screen.findByText('2 workers · 2.5 days · ₺2,875.00')).toBeOnTheScreen();
});

it('totals each date', async () => {
    await openWithThreeEntries();

    expect(await screen.findByLabelText('2 April: 1.5 days')).toHaveTextContent('1.5');
});

it('shows overtime hours in the cell', async () => {
    await openWithThreeEntries();

    expect(await findControl(/^Ali · 1 April/)).toHaveTextContent('F+2');
});

it('filters by site', async () => {
    await openWithThreeEntries();

    await chooseSite('Gebze');

    expect(screen.getByText('1 worker · 0.5 days · ₺500.00')).toBeOnTheScreen();
});

it('has no cell to tap after today', async () => {
    await openWithThreeEntries();

    await findControl(/^Ali · 6 April/);

    expect(screen.queryByLabelText(/^Ali · 7 April/)).toBeNull();
});

it('opens the daily attendance of a date in the header', async () => {
    await openWithThreeEntries();

    await tap(/^2 April$/);

    expect(await findControl('Ali: Full')).toBeChecked();
});

it('opens the profile of a tapped name', async () => {
    await openWithThreeEntries();

    await tap(/^Ali$/);

    expect(await screen.findByText('You owe')).toBeOnTheScreen();
});

it('opens Reports on the chosen site', async () => {
    await openWithThreeEntries();
    await chooseSite('Gebze');

    await tap('Export table');

    expect(await screen.findByRole('heading', { name: 'Reports' })).toBeOnTheScreen();
    expect(await findControl('Site: Gebze')).toBeOnTheScreen();
});

it('shows both entries of a day at two sites', async () => {
    const ledger = await createLedgerWithCrew();
    const { services, worker, otherSite } = ledger;
    await saveEntry(services, worker, DATE, { status: 'half' });
    await saveEntry(services, worker, DATE, { status: 'half', siteId: otherSite.id });

    await openAttendanceTable(ledger);

    expect(await findControl(/^Ali · 2 April/)).toHaveTextContent('H H');
});

it('marks the days of a paid period for that worker only', async () => {
    const ledger = await createLedgerWithCrew();
    await saveEntry(ledger.services, ledger.worker, '2027-03-04');
    await settlePeriod(ledger, ledger.worker, MARCH);
    await openAttendanceTable(ledger);

    await tap('Previous month');

    expect(await findControl('Ali · 4 March · Full · Paid and locked')).toBeOnTheScreen();
    expect(await findControl('Cem · 4 March · Not marked')).toBeOnTheScreen();
});

it('marks a stoppage day', async () => {
    const ledger = await createLedgerWithCrew();
    await ledger.services.attendance.saveDailyAttendance({
        siteId: ledger.site.id,
        date: DATE,
        entries: [],
        dayLog: { isWeatherStoppage: true },
    });

    await openAttendanceTable(ledger);

    expect(await findControl('2 April · Weather stoppage')).toBeOnTheScreen();
});

it('clears a filter that matches nobody', async () => {
    await openAttendanceTable(await createLedgerWithCrew());

    await chooseSite('Gebze');
    await tap('Clear filters');

    expect(await findControl('Site: All sites')).toBeOnTheScreen();
});

it('says so when a month has no workers', async () => {
    await openAttendanceTable(await createLedgerWithWorker({ startDate: TODAY }));

    await tap('Previous month');

    expect(screen.getByText('No attendance this month')).toBeOnTheScreen();
});

it('mounts only the rows near the viewport out of 200', async () => {
    const ledger = await createLedgerWithWorker();
    await ledger.services.workers.createWorkers(
        Array.from({ length: 199 }, (_, index) => ({
            name: `Worker ${index}`,
            rateMinorUnits: 100_000,
            defaultSiteId: ledger.site.id,
            startDate: TODAY,
        })),
    );

    await openAttendanceTable(ledger);

    await screen.findByText(/^200 workers/);
    expect(screen.getAllByText(/^Worker \d+$/).length).toBeLessThan(60);
});
