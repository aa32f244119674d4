// A date picker that a test drives with pickDate.
import { TextInput } from 'react-native';

export const DATE_PICKER_TEST_ID = 'date-picker';

export function FakeDatePicker({ title, onChange }) {
    return (
        <TextInput
            testID={DATE_PICKER_TEST_ID}
            aria-label={title}
            onChangeText={(dateTime) => onChange(new Date(dateTime))}
        />
    );
}
