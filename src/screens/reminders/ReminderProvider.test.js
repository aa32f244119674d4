import { act, screen } from '@testing-library/react-native';

import { changeAppState } from '../../../test/support/changeAppState';
import { createLedger } from '../../../test/support/createLedger';
import {
    createReminder,
    deliverNotifications,
    FIRE_AT,
    listPendingTimes,
} from '../../../test/support/reminders';
import { flushUpdates, renderApp, tap, typeText } from '../../../test/support/renderApp';

async function createScheduledLedger(values) {
    const ledger = await createLedger();
    await createReminder(ledger.services, values);
    await ledger.services.reminders.syncNotifications();
    return ledger;
}

async function launchWithReminder(values) {
    const ledger = await createScheduledLedger(values);
    await renderApp(ledger);
    return ledger.adapters;
}

/** Returns a ledger whose notification was tapped while the app was not running. */
async function createLedgerLaunchedByTap() {
    const ledger = await createScheduledLedger();
    ledger.adapters.notifier.launchNotificationId = await deliverNotifications(ledger.adapters);
    return ledger;
}

async function deliverToApp(adapters) {
    const notificationId = await act(() => deliverNotifications(adapters));
    await flushUpdates();
    return notificationId;
}

async function pressNotification({ notifier }, notificationId) {
    await act(() => notifier.pressNotification(notificationId));
    await flushUpdates();
}

const queryLinkedScreen = () => screen.queryByText('Add reminder');
const queryBanner = () => screen.queryByLabelText('Close reminder');

describe('Home', () => {
    it('shows an upcoming reminder', async () => {
        await launchWithReminder({ fireAt: '2027-04-07T09:00' });

        expect(screen.getByText('Tomorrow, 09:00')).toBeOnTheScreen();
    });

    it('shows a reminder that came due while the app was closed, with no banner', async () => {
        const ledger = await createScheduledLedger();
        await deliverNotifications(ledger.adapters, '2027-04-06T12:00');

        await renderApp(ledger);

        expect(screen.getByText('Due')).toBeOnTheScreen();
        expect(queryBanner()).toBeNull();
    });

    it('drops a due reminder that is dismissed', async () => {
        await deliverToApp(await launchWithReminder());

        await tap('Dismiss: Order concrete');

        expect(screen.queryByText('Order concrete')).toBeNull();
    });
});

describe('the banner', () => {
    it('opens the linked screen', async () => {
        const adapters = await launchWithReminder();
        await tap('Settings');
        await deliverToApp(adapters);

        await tap('Order concrete');

        expect(queryLinkedScreen()).toBeOnTheScreen();
    });

    it('leaves the reminder due when it is closed', async () => {
        await deliverToApp(await launchWithReminder());

        await tap('Close reminder');

        expect(queryBanner()).toBeNull();
        expect(screen.getByText('Due')).toBeOnTheScreen();
    });
});

describe('refilling', () => {
    it.each([true, false])('follows a delivery with isInForeground=%s', async (isInForeground) => {
        const adapters = await launchWithReminder({ repeat: 'daily' });
        adapters.notifier.isInForeground = isInForeground;

        await deliverToApp(adapters);

        expect(listPendingTimes(adapters)[47]).toBe('2027-05-24T09:00');
    });

    it('happens at launch', async () => {
        const ledger = await createLedger();
        await createReminder(ledger.services);

        await renderApp(ledger);

        expect(listPendingTimes(ledger.adapters)).toEqual([FIRE_AT]);
    });

    it('follows a change of language', async () => {
        const { notifier } = await launchWithReminder();

        await tap('Settings');
        await tap(/^Language:/);
        await tap('Türkçe');

        expect([...notifier.pending.values()]).toMatchObject([
            { body: 'Kalfa’yı açmak için dokunun.' },
        ]);
    });
});

describe('a tap on a notification', () => {
    it('opens the linked screen from a cold start', async () => {
        await renderApp(await createLedgerLaunchedByTap());

        expect(queryLinkedScreen()).toBeOnTheScreen();
    });

    it('opens the linked screen after a cold start is unlocked', async () => {
        const ledger = await createLedgerLaunchedByTap();
        await ledger.services.appLock.setAppLockEnabled(true);
        ledger.adapters.biometrics.mode = 'cancelled';
        await renderApp(ledger);

        ledger.adapters.biometrics.mode = 'accepted';
        await tap('Unlock');

        expect(queryLinkedScreen()).toBeOnTheScreen();
    });

    it('leaves the reminder due while the app stays locked', async () => {
        const ledger = await createScheduledLedger();
        const { adapters, services } = ledger;
        await services.appLock.setAppLockEnabled(true);
        await renderApp(ledger);
        await changeAppState('background');

        await pressNotification(adapters, await deliverToApp(adapters));

        expect(await services.reminders.listReminders()).toMatchObject([
            { dueAt: new Date(FIRE_AT).getTime() },
        ]);
    });

    it('opens nothing when the phone reports the same tap again', async () => {
        const ledger = await createLedgerLaunchedByTap();
        await renderApp(ledger);
        await tap('Back');

        await pressNotification(ledger.adapters, ledger.adapters.notifier.launchNotificationId);

        expect(queryLinkedScreen()).toBeNull();
    });

    it('keeps a form in progress beneath a linked screen of the same kind', async () => {
        const adapters = await launchWithReminder({ type: 'advance' });
        await tap('Add transaction');
        await typeText('Amount', '750');

        await pressNotification(adapters, await deliverToApp(adapters));
        await tap('Close');
        await tap('Back');

        expect(screen.getByDisplayValue('750')).toBeOnTheScreen();
    });

    it('waits until an open sheet is closed', async () => {
        const adapters = await launchWithReminder();
        await tap('Settings');
        await tap(/^Language:/);

        await pressNotification(adapters, await deliverToApp(adapters));

        expect(screen.queryByText('Add reminder', { includeHiddenElements: true })).toBeNull();
        await tap('Close');
        expect(queryLinkedScreen()).toBeOnTheScreen();
    });
});
