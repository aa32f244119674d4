// A button that looks like an input and opens a sheet or a picker.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLOR_TOKENS, INPUT_STYLE, SPACING, TONES, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from './AppText';
import { FeatherIcon } from './FeatherIcon';
import { IconAction } from './IconAction';
import { PressableArea } from './PressableArea';

/** With `onClear`, a chosen value has a clear button in place of the icon. */
export function SelectBox({
    label,
    text,
    placeholder,
    icon = 'chevron-down',
    hasError,
    isDisabled,
    onPress,
    onClear,
}) {
    const { t } = useTranslation();
    const shownText = text ?? placeholder ?? t('common.choose');
    const isClearable = Boolean(text && onClear);
    return (
        <View style={[styles.frame, hasError && styles.invalid]}>
            <PressableArea
                label={`${label}: ${shownText}`}
                isDisabled={isDisabled}
                style={styles.button}
                contentStyle={styles.content}
                onPress={onPress}
            >
                <AppText
                    numberOfLines={1}
                    color={text ? undefined : COLOR_TOKENS.textMuted}
                    style={styles.button}
                >
                    {shownText}
                </AppText>
                {isClearable ? null : <FeatherIcon name={icon} />}
            </PressableArea>
            {isClearable ? (
                <IconAction
                    icon="x"
                    size={18}
                    color={COLOR_TOKENS.textSecondary}
                    label={t('common.clearField', { label })}
                    onPress={onClear}
                />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { ...INPUT_STYLE, flexDirection: 'row', overflow: 'hidden' },
    invalid: { borderColor: TONES.danger.text },
    button: { flex: 1 },
    content: {
        alignItems: 'center',
        flexDirection: 'row',
        gap: SPACING.sm,
        minHeight: TOUCH_TARGET_SIZE,
        paddingHorizontal: SPACING.md,
    },
});
