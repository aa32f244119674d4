import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';

import { i18n } from '../i18n';
import { DatePicker } from './DatePicker';

const MINIMUM_DATE = new Date(2000, 0, 1);
const INITIAL_DATE = new Date(2027, 3, 6);
const PICKED_DATE = new Date(2027, 3, 2);

function renderPicker({ locale = 'en', ...props } = {}) {
    const callbacks = { onChange: jest.fn(), onDismiss: jest.fn() };
    render(
        <I18nextProvider i18n={i18n.cloneInstance({ lng: locale })}>
            <PaperProvider>
                <DatePicker
                    title="Date"
                    mode="date"
                    value={INITIAL_DATE}
                    {...callbacks}
                    {...props}
                />
            </PaperProvider>
        </I18nextProvider>,
    );
    return callbacks;
}

function getNativePicker() {
    return screen.UNSAFE_getByType('RNDateTimePicker');
}

function pickDate(date) {
    fireEvent(getNativePicker(), 'change', { nativeEvent: { timestamp: date.getTime() } });
}

it('shows a calendar at the value, within the limits', () => {
    renderPicker({ minimumDate: MINIMUM_DATE, maximumDate: INITIAL_DATE });

    expect(getNativePicker().props).toMatchObject({
        displayIOS: 'inline',
        date: INITIAL_DATE.getTime(),
        minimumDate: MINIMUM_DATE.getTime(),
        maximumDate: INITIAL_DATE.getTime(),
    });
});

it('shows a wheel for a time', () => {
    renderPicker({ mode: 'time' });

    expect(getNativePicker().props).toMatchObject({ mode: 'time', displayIOS: 'spinner' });
});

it.each([
    ['en', 'en-GB'],
    ['tr', 'tr-TR'],
])('gives the language %s the locale %s', (locale, expectedLocale) => {
    renderPicker({ locale });

    expect(getNativePicker().props.locale).toBe(expectedLocale);
});

it('passes the picked date to onChange on Done', () => {
    const { onChange } = renderPicker();
    pickDate(PICKED_DATE);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
});

it('drops the picked date on Close', () => {
    const { onChange, onDismiss } = renderPicker();
    pickDate(PICKED_DATE);

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
});
