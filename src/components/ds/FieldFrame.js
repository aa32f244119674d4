// The label above an input, and its error or hint below.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

export function FieldFrame({ label, isOptional, hint, errorMessage, children }) {
    const { t } = useTranslation();
    return (
        <View style={styles.field}>
            <AppText variant="label">
                {label}
                {isOptional ? (
                    <AppText variant="secondary">{` · ${t('common.optional')}`}</AppText>
                ) : null}
            </AppText>
            {children}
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
            {hint && !errorMessage ? <AppText variant="secondary">{hint}</AppText> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
});
