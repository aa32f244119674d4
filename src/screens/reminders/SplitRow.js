// A ListRow with a second control at its end. Nested in the row, a screen reader would miss it.
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ds';

export function SplitRow({ control, ...props }) {
    return (
        <View style={styles.row}>
            <ListRow style={styles.main} {...props} />
            {control}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: 'center', flexDirection: 'row' },
    main: { flex: 1 },
});
