import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { changeAppState } from '../../../test/support/changeAppState';
import { createLedger } from '../../../test/support/createLedger';
import { flushUpdates, renderApp, tap, typeText } from '../../../test/support/renderApp';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

const queryLockScreen = () => screen.queryByText('Kalfa is locked');

async function createLockedLedger(biometricsMode) {
    const ledger = await createLedger();
    await ledger.services.settings.updateSettings({ lockEnabled: true });
    ledger.adapters.biometrics.mode = biometricsMode;
    return ledger;
}

async function launchWithLock(biometricsMode) {
    const ledger = await createLockedLedger(biometricsMode);
    await renderApp(ledger);
    return ledger.adapters;
}

async function relockApp({ biometrics }) {
    biometrics.mode = 'cancelled';
    await changeAppState('background', 'active');
}

/** Keeps each later prompt open. Returns the function that answers the open one. */
function deferPrompts(biometrics) {
    let resolvePrompt;
    biometrics.authenticate = jest.fn(() => new Promise((resolve) => (resolvePrompt = resolve)));
    return async (isAccepted) => {
        await act(async () => resolvePrompt(isAccepted));
        await flushUpdates();
    };
}

afterEach(() => jest.restoreAllMocks());

describe('at launch', () => {
    it('shows Home after a successful prompt', async () => {
        await launchWithLock('accepted');

        expect(screen.getByText('Cash balance')).toBeOnTheScreen();
    });

    it('mounts no screen while the prompt is refused', async () => {
        await launchWithLock('cancelled');

        expect(queryLockScreen()).toBeOnTheScreen();
        expect(screen.queryByText('Cash balance', INCLUDE_HIDDEN)).toBeNull();
    });

    it('shows the failure and no screen when the settings cannot be read', async () => {
        const ledger = await createLockedLedger('accepted');
        ledger.adapters.preferences.getItem = () => Promise.reject(new Error('disk I/O error'));

        await renderApp(ledger);

        expect(screen.getByText('Try again')).toBeOnTheScreen();
        expect(screen.queryByText('Cash balance', INCLUDE_HIDDEN)).toBeNull();
    });

    it('comes before the screen for a ledger that cannot be opened', async () => {
        const ledger = await createLockedLedger('cancelled');
        ledger.adapters.keyStore.mode = 'keyMissing';

        await renderApp(ledger);

        expect(screen.getAllByRole('button')).toHaveLength(1);
        expect(queryLockScreen()).toBeOnTheScreen();
    });

    it('explains a lockout', async () => {
        await launchWithLock('lockedOut');

        expect(screen.getByText(/could not confirm that it is you/)).toBeOnTheScreen();
    });
});

describe('on a phone with no credential', () => {
    it('lets the owner turn the lock off', async () => {
        await launchWithLock('noCredential');

        await tap('Turn off app lock');

        expect(screen.getByText('Cash balance')).toBeOnTheScreen();
    });

    it('asks for a credential that was added before the lock is turned off', async () => {
        const { biometrics } = await launchWithLock('noCredential');

        biometrics.mode = 'cancelled';
        await tap('Turn off app lock');

        expect(queryLockScreen()).toBeOnTheScreen();
    });
});

describe('on return from the background', () => {
    it('does not lock while the setting is off', async () => {
        const ledger = await createLedger();
        await renderApp(ledger);

        await relockApp(ledger.adapters);

        expect(queryLockScreen()).toBeNull();
    });

    it('hides the screen, its sheet and its toast from screen readers', async () => {
        const adapters = await launchWithLock('accepted');
        await tap('Settings');
        await tap(/^Default overtime multiplier:/);
        await tap('Save');
        await tap(/^Currency:/);

        await relockApp(adapters);

        expect(screen.queryAllByText(/Settings|Turkish lira|Multiplier saved/)).toEqual([]);
        expect(queryLockScreen()).toBeOnTheScreen();
    });

    it('keeps a form in progress', async () => {
        const adapters = await launchWithLock('accepted');
        await tap('Create your first site');
        await typeText('Name', 'Çamlık');
        await relockApp(adapters);

        adapters.biometrics.mode = 'accepted';
        await tap('Unlock');

        expect(screen.getByDisplayValue('Çamlık')).toBeOnTheScreen();
    });

    it('dismisses the keyboard', async () => {
        const adapters = await launchWithLock('accepted');
        const dismiss = jest.spyOn(Keyboard, 'dismiss');

        await relockApp(adapters);

        expect(dismiss).toHaveBeenCalled();
    });

    it('handles Android’s back button before the hidden screens do', async () => {
        const adapters = await launchWithLock('accepted');
        jest.replaceProperty(Platform, 'OS', 'android');
        const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

        await relockApp(adapters);

        const [, newestHandler] = addEventListener.mock.lastCall;
        expect(newestHandler()).toBe(true);
    });
});

describe('in the iOS app switcher', () => {
    it('covers the screen', async () => {
        await launchWithLock('accepted');

        await changeAppState('inactive');

        expect(screen.getByText('Cash balance', INCLUDE_HIDDEN)).not.toBeVisible();
    });

    it('uncovers it without a prompt if the app never left', async () => {
        const { biometrics } = await launchWithLock('accepted');

        await changeAppState('inactive', 'active');

        expect(screen.getByText('Cash balance')).toBeVisible();
        expect(biometrics.promptCount).toBe(1);
    });
});

describe('when system UI sends the app to the background', () => {
    it.each([true, false])('prompts once for an unlock with isAccepted=%s', async (isAccepted) => {
        const ledger = await createLockedLedger('accepted');
        const { biometrics } = ledger.adapters;
        const answerPrompt = deferPrompts(biometrics);
        await renderApp(ledger);

        await changeAppState('background');
        await answerPrompt(isAccepted);
        await changeAppState('active');

        expect(biometrics.authenticate).toHaveBeenCalledTimes(1);
    });

    /** Saves a reminder, whose permission dialog then stays open. */
    async function openPermissionDialog() {
        const adapters = await launchWithLock('accepted');
        adapters.biometrics.mode = 'cancelled';
        adapters.notifier.mode = 'undetermined';
        adapters.notifier.requestPermission = () => new Promise(() => {});
        await tap('Reminders');
        await tap('Add reminder');
        await typeText('Title', 'Order concrete');
        await tap('Save');
        await changeAppState('background');
        return adapters;
    }

    it('stays unlocked on a return within the timeout', async () => {
        await openPermissionDialog();

        await changeAppState('active');

        expect(queryLockScreen()).toBeNull();
    });

    it('locks on a return after the timeout', async () => {
        const { clock } = await openPermissionDialog();

        clock.setNow(clock.getNow().getTime() + 61_000);
        await changeAppState('active');

        expect(queryLockScreen()).toBeOnTheScreen();
    });

    it('locks the next time, although the call never settled', async () => {
        await openPermissionDialog();

        await changeAppState('active', 'background', 'active');

        expect(queryLockScreen()).toBeOnTheScreen();
    });
});
