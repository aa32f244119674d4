// One row of a group. The title wraps; the value never does, so an amount stays whole.
import { StyleSheet, View } from 'react-native';

import { COLOR_TOKENS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { FeatherIcon } from './FeatherIcon';
import { IconBadge } from './IconBadge';
import { PressableArea } from './PressableArea';

const MIN_TITLE_WIDTH = 104;

/**
 * `subtitle` is text or an element. `leading` and `trailing` are elements. `tone` colours the
 * title and the icon. Other props go to PressableArea.
 */
export function ListRow({
    title,
    subtitle,
    subtitleTone,
    icon,
    tone,
    leading,
    trailing,
    value,
    valueTone,
    valueCaption,
    hasChevron,
    onPress,
    ...props
}) {
    const content = (
        <>
            {icon ? <IconBadge icon={icon} tone={tone} /> : leading}
            <View style={styles.texts}>
                <View style={styles.body}>
                    <AppText variant="medium" tone={tone} numberOfLines={2}>
                        {title}
                    </AppText>
                    {typeof subtitle === 'string' && subtitle ? (
                        <AppText variant="secondary" tone={subtitleTone} numberOfLines={3}>
                            {subtitle}
                        </AppText>
                    ) : (
                        subtitle || null
                    )}
                </View>
                {value === undefined || value === null ? null : (
                    <View style={styles.value}>
                        <AppText isNumeric variant="strong" tone={valueTone}>
                            {value}
                        </AppText>
                        {valueCaption ? (
                            <AppText isNumeric variant="secondary">
                                {valueCaption}
                            </AppText>
                        ) : null}
                    </View>
                )}
            </View>
            {trailing}
            {hasChevron ? (
                <FeatherIcon
                    name="chevron-right"
                    color={COLOR_TOKENS.textMuted}
                    style={styles.chevron}
                />
            ) : null}
        </>
    );
    return onPress ? (
        <PressableArea contentStyle={styles.row} onPress={onPress} {...props}>
            {content}
        </PressableArea>
    ) : (
        <View style={styles.row}>{content}</View>
    );
}

const styles = StyleSheet.create({
    row: {
        alignItems: 'center',
        flexDirection: 'row',
        gap: SPACING.md,
        minHeight: 52,
        paddingHorizontal: SPACING.lg,
        paddingVertical: 10,
    },
    // A value that leaves the title under its basis moves to a line of its own.
    texts: {
        alignItems: 'center',
        columnGap: SPACING.md,
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
    },
    body: { flexBasis: MIN_TITLE_WIDTH, flexGrow: 1, flexShrink: 1, gap: 1 },
    value: { alignItems: 'flex-end', gap: 1, marginLeft: 'auto' },
    chevron: { marginHorizontal: -SPACING.xs },
});
