// The white bar with a back button, a centred title and icon actions.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconAction } from './IconAction';

/** Each action is `{ icon, label, onPress }`. */
export function ScreenHeader({ title, actions = [], onBack }) {
    const { t } = useTranslation();
    const sideStyle = [styles.side, { width: TOUCH_TARGET_SIZE * Math.max(1, actions.length) }];
    return (
        <View style={styles.header}>
            <View style={sideStyle}>
                {onBack ? (
                    <IconAction
                        icon="chevron-left"
                        size={24}
                        label={t('common.back')}
                        onPress={onBack}
                    />
                ) : null}
            </View>
            <AppText
                role="heading"
                variant="title"
                align="center"
                numberOfLines={1}
                style={styles.title}
            >
                {title}
            </AppText>
            <View style={sideStyle}>
                {actions.map((action) => (
                    <IconAction key={action.icon} size={20} {...action} />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        alignItems: 'center',
        flexDirection: 'row',
        minHeight: 56,
        paddingHorizontal: SPACING.xs,
    },
    side: { flexDirection: 'row' },
    title: { flex: 1 },
});
