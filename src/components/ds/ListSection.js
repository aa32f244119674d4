// A titled white group of a few rows, with hairline dividers. Long lists use GroupedList.
import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { GROUP_STYLE, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { SectionHeader } from './SectionHeader';

export function ListSection({ title, action, caption, children }) {
    return (
        <View>
            {title ? <SectionHeader title={title} action={action} /> : null}
            <View style={GROUP_STYLE}>
                {Children.toArray(children).map((child, index) => (
                    <Fragment key={child.key}>
                        {index > 0 ? <Divider /> : null}
                        {child}
                    </Fragment>
                ))}
            </View>
            {caption ? (
                <AppText variant="caption" style={styles.caption}>
                    {caption}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    caption: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
