import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
    chooseSite,
    createLedgerWithCrew,
    listStoredEntries,
    openDailyAttendance,
} from '../../../../test/support/attendance';
import {
    createLedgerWithWorker,
    createWorker,
    saveEntry,
    TODAY,
} from '../../../../test/support/createLedger';
import { findControl, flushUpdates, tap, typeText } from '../../../../test/support/renderApp';

const YESTERDAY = '2027-04-05';

async function openWithCrew(workerValues) {
    const ledger = await createLedgerWithCrew(workerValues);
    await openDailyAttendance(ledger);
    return ledger;
}

describe('marking', () => {
    it('writes nothing for an unmarked row', async () => {
        const ledger = await openWithCrew();

        await tap('Ali: Full');
        await tap('Save attendance');

        expect(await listStoredEntries(ledger, ledger.coworker)).toEqual([]);
    });

    it('counts marked and unmarked rows in the footer', async () => {
        await openWithCrew();

        await tap('Ali: Leave');

        expect(screen.getByText('1 leave')).toBeOnTheScreen();
        expect(screen.getByText('1 not marked')).toBeOnTheScreen();
    });

    it('totals stored and unsaved amounts', async () => {
        const ledger = await createLedgerWithCrew();
        await saveEntry(ledger.services, ledger.worker, TODAY);
        await openDailyAttendance(ledger);

        await tap('Cem: Half');

        expect(screen.getByText('₺1,500.00')).toBeOnTheScreen();
    });

    it('prefills the overtime hours last saved', async () => {
        const ledger = await createLedgerWithCrew();
        const overtime = { status: 'overtime', overtimeHours: 3 };
        await saveEntry(ledger.services, ledger.worker, YESTERDAY, overtime);
        await openDailyAttendance(ledger);

        await tap('Cem: Overtime');

        expect(screen.getByLabelText('Cem: Overtime hours')).toHaveDisplayValue('3');
    });

    it('prefills the overtime hours just stepped to on another row', async () => {
        await openWithCrew();

        await tap('Ali: Overtime');
        await tap('Ali: Overtime hours, increase');
        await tap('Cem: Overtime');

        expect(screen.getByLabelText('Cem: Overtime hours')).toHaveDisplayValue('2');
    });

    it('switches a full day to overtime when overtime hours are typed', async () => {
        await openWithCrew();

        await tap('Ali: Full');
        await tap('Ali');
        await typeText('Ali: Overtime hours', '1,5');

        expect(await findControl('Ali: Overtime')).toBeChecked();
    });

    it('offers no overtime hours on a daily half day', async () => {
        await openWithCrew();

        await tap('Ali: Half');
        await tap('Ali');

        expect(screen.getByLabelText('Ali: Hours')).toHaveDisplayValue('4');
        expect(screen.queryByLabelText('Ali: Overtime hours')).toBeNull();
    });

    it('takes the project from the assignment', async () => {
        const ledger = await createLedgerWithWorker();
        const { services, site, worker } = ledger;
        const project = await services.projects.createProject(site.id, { name: 'Block A' });
        const assignment = { siteId: site.id, projectId: project.id, fromDate: YESTERDAY };
        await services.assignments.assignWorker(worker.id, assignment);
        await openDailyAttendance(ledger);

        await tap('Ali: Full');
        await tap('Save attendance');

        expect(await listStoredEntries(ledger, worker)).toMatchObject([{ projectId: project.id }]);
    });

    it('clears an unsaved mark', async () => {
        await openWithCrew();

        await tap('Ali: Full');
        await tap('Ali');
        await tap('Clear mark');

        expect(screen.getByText('2 not marked')).toBeOnTheScreen();
    });

    it('deletes a stored entry after a confirmation', async () => {
        const ledger = await createLedgerWithCrew();
        await saveEntry(ledger.services, ledger.worker, TODAY);
        await openDailyAttendance(ledger);

        await tap('Ali');
        await tap('Delete entry');
        await tap('Delete');

        expect(await listStoredEntries(ledger, ledger.worker)).toEqual([]);
    });
});

describe('Mark all full', () => {
    it('keeps exceptions that are already marked', async () => {
        await openWithCrew();

        await tap('Ali: Absent');
        await tap('Mark all full');

        expect(screen.getByText('1 full · 1 absent')).toBeOnTheScreen();
    });

    it('undoes only the rows that were not edited since', async () => {
        await openWithCrew();

        await tap('Mark all full');
        await tap('Ali: Half');
        await tap('Undo');

        expect(await findControl('Ali: Half')).toBeChecked();
        expect(await findControl('Cem: Full')).not.toBeChecked();
    });
});

describe('saving', () => {
    it('stores the stoppage and the day note', async () => {
        const { services, site } = await openWithCrew();

        await tap('Weather stoppage');
        await tap('Add a day note');
        await typeText('Day note', 'Heavy rain');
        await tap('Save attendance');

        const day = await services.attendance.loadDailyAttendance({ siteId: site.id, date: TODAY });
        expect(day.dayLog).toEqual({ isWeatherStoppage: true, note: 'Heavy rain' });
    });

    it('keeps all input and names the cause when typed hours are rejected', async () => {
        await openWithCrew();

        await tap('Ali: Half');
        await tap('Cem: Overtime');
        await typeText('Cem: Overtime hours', 'two');
        await tap('Save attendance');

        expect(screen.getByText(/^Use only digits/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Cem: Overtime hours')).toHaveDisplayValue('two');
        expect(await findControl('Ali: Half')).toBeChecked();
    });

    it('asks for overtime hours that were left blank', async () => {
        await openWithCrew();

        await tap('Ali: Overtime');
        await typeText('Ali: Overtime hours', '');
        await tap('Save attendance');

        expect(screen.getByText('Enter overtime hours for Ali.')).toBeOnTheScreen();
    });

    it('returns to Home once after a double tap', async () => {
        await openWithCrew();
        await tap('Mark all full');

        const saveButton = await findControl('Save attendance');
        fireEvent.press(saveButton);
        fireEvent.press(saveButton);
        await flushUpdates();

        expect(await screen.findByText('2 of 2 workers at work')).toBeOnTheScreen();
    });

    it('stays on a past day, and then moves on without asking', async () => {
        await openWithCrew();

        await tap('Previous day');
        await tap('Mark all full');
        await tap('Save attendance');
        await tap('Next day');

        expect(screen.getByText('Today')).toBeOnTheScreen();
    });
});

describe('unsaved input', () => {
    it.each([
        ['leaving', () => tap('Back')],
        ['a change of date', () => tap('Previous day')],
        ['a change of site', () => chooseSite('Gebze')],
    ])('survives %s that the user cancels', async (_description, leave) => {
        await openWithCrew();
        await tap('Ali: Half');

        await leave();
        await tap('Keep editing');

        expect(await findControl('Ali: Half')).toBeChecked();
    });

    it('does not follow to another date', async () => {
        await openWithCrew();
        await tap('Ali: Half');

        await tap('Previous day');
        await tap('Discard');

        expect(await findControl('Ali: Half')).not.toBeChecked();
    });

    it('survives the reload after another commit', async () => {
        const ledger = await createLedgerWithCrew();
        await saveEntry(ledger.services, ledger.worker, TODAY);
        await openDailyAttendance(ledger);
        await tap('Cem: Half');

        await tap('Ali');
        await tap('Delete entry');
        await tap('Delete');

        expect(await findControl('Cem: Half')).toBeChecked();
    });

    it('stays on its own date after midnight', async () => {
        AppState.addEventListener.mockClear();
        const ledger = await openWithCrew();
        await tap('Ali: Half');

        ledger.adapters.clock.setNow('2027-04-07T00:10');
        await act(async () =>
            AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
        );
        await findControl('Yesterday');
        await tap('Save attendance');

        expect(await listStoredEntries(ledger, ledger.worker, TODAY)).toHaveLength(1);
    });
});

describe('date and site', () => {
    it('does not step past today', async () => {
        await openWithCrew();

        expect(await findControl('Next day')).toBeDisabled();
    });

    it('reopens on the last chosen site', async () => {
        await openWithCrew();

        await chooseSite('Gebze');
        await tap('Back');
        await tap('Take attendance');

        expect(await findControl('Site: Gebze')).toBeOnTheScreen();
    });

    it('says so when the site has no crew', async () => {
        await openWithCrew();

        await chooseSite('Gebze');

        expect(screen.getByText('No crew on this day')).toBeOnTheScreen();
    });

    it('asks for a site when every site is archived', async () => {
        const ledger = await createLedgerWithWorker();
        await ledger.services.sites.updateSite(ledger.site.id, { status: 'archived' });

        await openDailyAttendance(ledger);

        expect(await screen.findByText('No site to mark')).toBeOnTheScreen();
    });

    it('saves a borrowed worker at this site', async () => {
        const ledger = await createLedgerWithCrew();
        const defaultSiteId = ledger.otherSite.id;
        const veli = await createWorker(ledger.services, { name: 'Veli', defaultSiteId });
        await openDailyAttendance(ledger);

        await tap('Borrow a worker');
        await tap('Veli');
        await tap('Veli: Full');
        await tap('Save attendance');

        expect(await listStoredEntries(ledger, veli)).toMatchObject([{ siteName: 'Çamlık' }]);
    });
});
