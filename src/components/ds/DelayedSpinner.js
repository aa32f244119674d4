// A spinner that stays hidden during a fast load.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { SPACING } from '../../theme/tokens';

const SPINNER_DELAY_MS = 300;

export function DelayedSpinner() {
    const { t } = useTranslation();
    const [isVisible, setIsVisible] = useState(false);

    useEffect(() => {
        const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <View style={styles.view}>
            {isVisible ? <ActivityIndicator aria-label={t('common.loading')} /> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    view: { alignItems: 'center', justifyContent: 'center', minHeight: 96, padding: SPACING.xxl },
});
