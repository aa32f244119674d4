// A white group of fields.
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { ListSection } from '../ds';

export function FormCard({ children, ...props }) {
    return (
        <ListSection {...props}>
            <View style={styles.fields}>{children}</View>
        </ListSection>
    );
}

const styles = StyleSheet.create({
    fields: { gap: SPACING.lg, padding: SPACING.lg },
});
