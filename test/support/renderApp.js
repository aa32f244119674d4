// Renders the whole app on a test's ledger, and drives it as a user does.
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';

import { LocationMap } from '../../src/adapters/LocationMap.android';
import { createApp } from '../../src/App';
import { addCleanup } from './cleanups';
import { DATE_PICKER_TEST_ID, FakeDatePicker } from './fakes/DatePicker';

const CONTROL_ROLES = /^(button|radio|checkbox|switch|link)$/;

configure({ asyncUtilTimeout: 10_000 });

/** Lets pending queries and writes finish, with their state updates. */
export async function flushUpdates() {
    const waitForTimers = () => new Promise((resolve) => setTimeout(resolve, 0));
    await act(waitForTimers);
    // A FlashList that mounted in the first pass finishes its layout in the next frame.
    await act(waitForTimers);
}

/**
 * Launches the app on `adapters`. It opens its own connection to the ledger file, so the test's
 * own `services` can arrange records before and read them after.
 */
export async function renderApp({ adapters }) {
    const drivers = [];
    const ledgerFile = Object.create(adapters.ledgerFile);
    ledgerFile.openDriver = async (...args) => {
        drivers.push(await adapters.ledgerFile.openDriver(...args));
        return drivers.at(-1);
    };
    // The app stays subscribed for the life of its process, which here ends with the test.
    const notifier = Object.create(adapters.notifier);
    notifier.subscribe = (listener) => addCleanup(adapters.notifier.subscribe(listener));
    const App = createApp({
        DatePicker: FakeDatePicker,
        LocationMap,
        ...adapters,
        ledgerFile,
        notifier,
    });
    render(<App />);
    addCleanup(() => Promise.all(drivers.map((driver) => driver.close())));
    await flushUpdates();
}

/** Finds the control named `name`. Of several, it takes the last, as a sheet lies on top. */
export async function findControl(name) {
    return (await screen.findAllByRole(CONTROL_ROLES, { name })).at(-1);
}

export async function tap(name) {
    fireEvent.press(await findControl(name));
    await flushUpdates();
}

export async function typeText(label, text) {
    fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
    await flushUpdates();
}

/** Opens the date or time field named `name` and picks `dateTime`: 2027-03-04 or 2027-03-04T09:30. */
export async function pickDate(name, dateTime) {
    await tap(name);
    fireEvent.changeText(
        screen.getByTestId(DATE_PICKER_TEST_ID),
        dateTime.includes('T') ? dateTime : `${dateTime}T12:00`,
    );
    await flushUpdates();
}
