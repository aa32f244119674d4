// The platform's picker for a short enumeration, framed like the other inputs.
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import {
    COLOR_TOKENS,
    FONT_FAMILIES,
    INPUT_STYLE,
    INPUT_TEXT_STYLE,
    SPACING,
} from '../../theme/tokens';
import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';
import { SelectBox } from './SelectBox';

const ANDROID_PICKER_HEIGHT = 54;

/** Each option is `{ value, label }`. */
export function PickerBox({ label, options, value, onChange }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const isWheel = Platform.OS === 'ios';
    const picker = (
        <Picker
            aria-label={label}
            accessibilityLabel={label}
            itemStyle={styles.wheelItem}
            mode="dropdown"
            selectedValue={value}
            style={isWheel ? null : styles.dropdown}
            onValueChange={(pickedValue) => onChange(pickedValue)}
        >
            {options.map((option) => (
                <Picker.Item
                    key={option.value}
                    label={option.label}
                    value={option.value}
                    color={COLOR_TOKENS.text}
                    style={INPUT_TEXT_STYLE}
                />
            ))}
        </Picker>
    );
    if (!isWheel) {
        return <View style={styles.frame}>{picker}</View>;
    }
    // The iOS picker is a wheel of 216 points, too tall to stand in a form.
    const close = () => setIsOpen(false);
    return (
        <>
            <SelectBox
                label={label}
                text={options.find((option) => option.value === value)?.label}
                onPress={() => setIsOpen(true)}
            />
            {isOpen ? (
                <BottomSheet
                    title={label}
                    footer={<ActionButton label={t('common.done')} onPress={close} />}
                    onDismiss={close}
                >
                    {picker}
                </BottomSheet>
            ) : null}
        </>
    );
}

const styles = StyleSheet.create({
    frame: {
        ...INPUT_STYLE,
        height: 50,
        justifyContent: 'center',
        overflow: 'hidden',
        paddingRight: SPACING.sm,
    },
    dropdown: {
        ...INPUT_TEXT_STYLE,
        backgroundColor: 'transparent',
        borderWidth: 0,
        height: ANDROID_PICKER_HEIGHT,
        paddingLeft: SPACING.sm,
    },
    wheelItem: { fontFamily: FONT_FAMILIES.regular },
});
