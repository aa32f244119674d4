// Hours that the user types, or steps to the next whole number.
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconAction, TextBox } from '../../../components/ds';
import { useNumberText } from '../../../components/form/useNumberText';
import { parseDecimal } from '../../../domain/numbers';
import { useFormatters } from '../../../hooks/useFormatters';
import { COLOR_TOKENS, FONT_FAMILIES, SPACING } from '../../../theme/tokens';

/** `minimum` and `maximum` limit the buttons. Typed hours are checked by the save. */
export function HoursStepper({
    label,
    workerName,
    value,
    minimum = 0,
    maximum,
    errorMessage,
    focusesOnError,
    onChange,
}) {
    const { t } = useTranslation();
    const { formatDecimal } = useFormatters();
    const inputRef = useRef(null);
    const textProps = useNumberText({
        value,
        parse: parseDecimal,
        format: formatDecimal,
        onChange,
    });
    const inputLabel = `${workerName}: ${label}`;
    const hours = Number.isFinite(value) ? value : 0;

    useEffect(() => {
        if (errorMessage && focusesOnError) {
            inputRef.current.focus();
        }
    }, [errorMessage, focusesOnError]);

    return (
        <View style={styles.field}>
            <View style={styles.line}>
                <AppText variant="secondary" style={styles.label}>
                    {label}
                </AppText>
                <View style={styles.box}>
                    <TextBox
                        ref={inputRef}
                        selectTextOnFocus
                        label={inputLabel}
                        inputMode="decimal"
                        returnKeyType="done"
                        hasError={Boolean(errorMessage)}
                        style={styles.input}
                        leading={
                            <View style={styles.decrease}>
                                <IconAction
                                    icon="minus"
                                    size={18}
                                    color={COLOR_TOKENS.textSecondary}
                                    label={t('attendance.decrease', { label: inputLabel })}
                                    isDisabled={hours <= minimum}
                                    onPress={() =>
                                        onChange(Math.min(maximum, Math.ceil(hours) - 1))
                                    }
                                />
                            </View>
                        }
                        trailing={
                            <IconAction
                                icon="plus"
                                size={18}
                                color={COLOR_TOKENS.textSecondary}
                                label={t('attendance.increase', { label: inputLabel })}
                                isDisabled={hours >= maximum}
                                onPress={() => onChange(Math.floor(hours) + 1)}
                            />
                        }
                        {...textProps}
                    />
                </View>
            </View>
            {errorMessage ? (
                <AppText
                    role="alert"
                    accessibilityLiveRegion="polite"
                    variant="secondary"
                    tone="danger"
                >
                    {errorMessage}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    line: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
    label: { flex: 1 },
    box: { width: 156 },
    // Cancels the padding that TextBox puts before a leading icon.
    decrease: { marginLeft: -SPACING.md },
    input: {
        fontFamily: FONT_FAMILIES.semibold,
        paddingLeft: 0,
        paddingRight: 0,
        textAlign: 'center',
    },
});
