// A virtualized list that looks like ListSection.
import { StyleSheet, View } from 'react-native';

import { COLOR_TOKENS, RADII, SPACING } from '../../theme/tokens';
import { SectionHeader } from './SectionHeader';
import { VirtualList } from './VirtualList';

/**
 * `renderRow(item)` returns a row. Neighbours with the same `getSectionTitle(item)` form a group.
 * `header`, `footer` and `emptyView` are elements. Other props go to FlashList, which recycles
 * rows: a row's own state must not outlive its item.
 */
export function GroupedList({
    items,
    getKey = (item) => item.id,
    getSectionTitle = () => null,
    renderRow,
    header,
    footer,
    emptyView,
    ...props
}) {
    function renderItem({ item, index }) {
        const title = getSectionTitle(item);
        const startsGroup = (other) => !other || getSectionTitle(other) !== title;
        const isFirst = startsGroup(items[index - 1]);
        const isLast = startsGroup(items[index + 1]);
        return (
            <View style={isFirst && index > 0 && styles.groupGap}>
                {isFirst && title ? <SectionHeader title={title} /> : null}
                <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
                    {renderRow(item)}
                </View>
            </View>
        );
    }

    return (
        <VirtualList
            data={items}
            keyExtractor={getKey}
            renderItem={renderItem}
            ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
            ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
            ListEmptyComponent={emptyView}
            contentContainerStyle={styles.content}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    content: { padding: SPACING.lg },
    header: { gap: SPACING.md, paddingBottom: SPACING.md },
    footer: { gap: SPACING.md, paddingTop: SPACING.lg },
    groupGap: { paddingTop: SPACING.lg },
    row: {
        backgroundColor: COLOR_TOKENS.surface,
        borderColor: COLOR_TOKENS.border,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderTopWidth: StyleSheet.hairlineWidth,
        overflow: 'hidden',
    },
    firstRow: {
        borderTopLeftRadius: RADII.group,
        borderTopRightRadius: RADII.group,
        borderTopWidth: 1,
    },
    lastRow: {
        borderBottomLeftRadius: RADII.group,
        borderBottomRightRadius: RADII.group,
        borderBottomWidth: 1,
    },
});
