// What a screen shows with nothing to list: why, and what to do next.
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

/** `action` holds ActionButton's props. */
export function EmptyView({ icon = 'inbox', tone, title, message, action }) {
    return (
        <View style={styles.view}>
            <IconBadge icon={icon} tone={tone ?? 'accent'} size={56} />
            <AppText variant="title" align="center" style={styles.title}>
                {title}
            </AppText>
            {message ? (
                <AppText tone="neutral" align="center">
                    {message}
                </AppText>
            ) : null}
            {action ? <ActionButton variant="secondary" style={styles.action} {...action} /> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    view: {
        alignItems: 'center',
        gap: SPACING.xs,
        paddingHorizontal: SPACING.xl,
        paddingVertical: SPACING.xxl,
    },
    title: { marginTop: SPACING.md },
    action: { marginTop: SPACING.lg, paddingHorizontal: SPACING.md },
});
