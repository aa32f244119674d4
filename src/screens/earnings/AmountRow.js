// A labelled amount in a sum. `isTotal` shades the row that the rows above add up to.
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ds';
import { useFormatters } from '../../hooks/useFormatters';
import { COLOR_TOKENS } from '../../theme/tokens';

/** Other props go to ListRow. */
export function AmountRow({ minorUnits, isTotal, ...props }) {
    const { formatMoney } = useFormatters();
    return (
        <View accessible={!props.onPress} style={isTotal && styles.total}>
            <ListRow value={formatMoney(minorUnits)} {...props} />
        </View>
    );
}

const styles = StyleSheet.create({
    total: { backgroundColor: COLOR_TOKENS.fill },
});
