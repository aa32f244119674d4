import NativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import NativeTimePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
    open: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
    open: jest.fn(),
}));

// Jest resolves the library's iOS files, so these two mocks load its Android files.
jest.mock('@react-native-community/datetimepicker/src/DateTimePickerAndroid', () =>
    require('@react-native-community/datetimepicker/src/DateTimePickerAndroid.android'),
);
jest.mock('@react-native-community/datetimepicker/src/picker', () => ({
    date: require('@react-native-community/datetimepicker/src/datepicker.android').default,
    time: require('@react-native-community/datetimepicker/src/timepicker.android').default,
}));

const MINIMUM_DATE = new Date(2000, 0, 1);
const INITIAL_DATE = new Date(2027, 3, 6);
const PICKED_DATE = new Date(2027, 3, 2);
const PICKED_RESULT = { action: 'dateSetAction', timestamp: PICKED_DATE.getTime() };

function createPicker(props) {
    return <DatePicker mode="date" value={INITIAL_DATE} {...props} />;
}

beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    NativeDatePicker.open.mockReset().mockReturnValue(new Promise(() => {}));
    NativeTimePicker.open.mockReset().mockReturnValue(new Promise(() => {}));
});

it('opens the dialog at the value, within the limits', () => {
    render(createPicker({ minimumDate: MINIMUM_DATE, maximumDate: INITIAL_DATE }));

    expect(NativeDatePicker.open.mock.calls[0][0]).toMatchObject({
        value: INITIAL_DATE.getTime(),
        minimumDate: MINIMUM_DATE.getTime(),
        maximumDate: INITIAL_DATE.getTime(),
    });
});

it('starts the week on Monday', () => {
    render(createPicker());

    expect(NativeDatePicker.open.mock.calls[0][0].firstDayOfWeek).toBe(1);
});

it('opens a 24-hour clock for a time', () => {
    render(createPicker({ mode: 'time' }));

    expect(NativeTimePicker.open.mock.calls[0][0].is24Hour).toBe(true);
});

it('opens no second dialog when it renders again', () => {
    render(createPicker());

    screen.rerender(createPicker({ value: PICKED_DATE }));

    expect(NativeDatePicker.open).toHaveBeenCalledTimes(1);
});

it('passes the picked date to the latest onChange', async () => {
    NativeDatePicker.open.mockResolvedValue(PICKED_RESULT);
    const onChange = jest.fn();
    render(createPicker({ onChange: jest.fn() }));

    screen.rerender(createPicker({ onChange }));

    await waitFor(() => expect(onChange).toHaveBeenCalledWith(PICKED_DATE));
});

it('calls onDismiss when the dialog is cancelled', async () => {
    NativeDatePicker.open.mockResolvedValue({ action: 'dismissedAction' });
    const onDismiss = jest.fn();

    render(createPicker({ onDismiss }));

    await waitFor(() => expect(onDismiss).toHaveBeenCalledTimes(1));
});
