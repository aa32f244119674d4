import { screen } from '@testing-library/react-native';

import { changeAppState } from '../../../test/support/changeAppState';
import { createLedger, createLedgerWithWorker } from '../../../test/support/createLedger';
import { createReminder, FIRE_AT, listPendingTimes } from '../../../test/support/reminders';
import { pickDate, renderApp, tap, typeText } from '../../../test/support/renderApp';

async function openList({ notifierMode = 'granted', reminder } = {}) {
    const ledger = await createLedger();
    ledger.adapters.notifier.mode = notifierMode;
    if (reminder) {
        await createReminder(ledger.services, reminder);
    }
    await renderApp(ledger);
    await tap('Reminders');
    return ledger;
}

async function fillNewReminder() {
    await tap('Add reminder');
    await typeText('Title', 'Order concrete');
}

describe('the form', () => {
    it('lists a saved reminder with its time, repeat and links', async () => {
        await renderApp(await createLedgerWithWorker());
        await tap('Reminders');

        await fillNewReminder();
        await pickDate(/^Date:/, '2027-04-15');
        await pickDate(/^Time:/, '2027-04-15T17:30');
        await tap('Monthly');
        await tap(/^Site:/);
        await tap('Çamlık');
        await tap(/^Worker:/);
        await tap(/Ali/);
        await tap('Save');

        expect(screen.getByText('Thursday 15 April, 17:30')).toBeOnTheScreen();
        expect(screen.getByText('Monthly · Ali · Çamlık')).toBeOnTheScreen();
    });

    it('refuses a time that has passed, beside the field', async () => {
        await openList();

        await fillNewReminder();
        await pickDate(/^Date:/, '2027-04-05');
        await tap('Save');

        expect(screen.getByText('This time has passed. Choose a later one.')).toBeOnTheScreen();
    });

    it('asks for the permission after the first save, and then schedules', async () => {
        const { adapters } = await openList({ notifierMode: 'undetermined' });

        await fillNewReminder();
        await tap('Save');

        expect(listPendingTimes(adapters)).toEqual([FIRE_AT]);
    });

    it('reschedules an edited reminder', async () => {
        const { adapters } = await openList({ reminder: {} });

        await tap('Today, 09:00');
        await pickDate(/^Time:/, '2027-04-06T18:00');
        await tap('Save');

        expect(listPendingTimes(adapters)).toEqual(['2027-04-06T18:00']);
    });

    it('cancels the notification of a deleted reminder', async () => {
        const { adapters } = await openList({ reminder: {} });

        await tap('Today, 09:00');
        await tap('Delete reminder');
        await tap('Delete');

        expect(listPendingTimes(adapters)).toEqual([]);
    });
});

describe('the switch', () => {
    it('cancels the notification when turned off', async () => {
        const { adapters } = await openList({ reminder: {} });

        await tap('Remind me: Order concrete');

        expect(listPendingTimes(adapters)).toEqual([]);
    });

    it('schedules the notification when turned on', async () => {
        const { adapters } = await openList({ reminder: { isEnabled: false } });

        await tap('Remind me: Order concrete');

        expect(listPendingTimes(adapters)).toEqual([FIRE_AT]);
    });
});

describe('without the permission', () => {
    it('saves the reminder, flagged "Notifications off"', async () => {
        await openList({ notifierMode: 'denied' });

        await fillNewReminder();
        await tap('Save');

        expect(screen.getByRole('button', { name: 'Order concrete' })).toHaveTextContent(
            /Notifications off/,
        );
    });

    it('links to the notification settings', async () => {
        const { adapters } = await openList({ notifierMode: 'denied', reminder: {} });

        await tap('Open settings');

        expect(adapters.notifier.openedSettings).toEqual(['notifications']);
    });

    it('schedules the reminder on return with the permission granted', async () => {
        const { adapters } = await openList({ notifierMode: 'denied', reminder: {} });

        adapters.notifier.mode = 'granted';
        await changeAppState('background', 'active');

        expect(listPendingTimes(adapters)).toEqual([FIRE_AT]);
        expect(screen.queryByText('Notifications off')).toBeNull();
    });
});

it('links to the alarm settings when alarms are inexact', async () => {
    const { adapters } = await openList({ notifierMode: 'inexact', reminder: {} });

    await tap('Allow alarms');

    expect(adapters.notifier.openedSettings).toEqual(['exactAlarms']);
});

it('schedules on "Try again" after the notifier failed', async () => {
    const { adapters } = await openList({ notifierMode: 'failing', reminder: {} });

    adapters.notifier.mode = 'granted';
    await tap('Try again');

    expect(listPendingTimes(adapters)).toEqual([FIRE_AT]);
});
