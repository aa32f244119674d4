// A sheet of actions. Render it while it is open.
import { BottomSheet, ListRow } from './ds';

/** Each item holds ListRow's props. `onDismiss` precedes an item's `onPress`. */
export function MenuSheet({ title, subtitle, items, onDismiss }) {
    return (
        <BottomSheet isFlush title={title} subtitle={subtitle} onDismiss={onDismiss}>
            {items.map(({ onPress, ...item }) => (
                <ListRow
                    key={item.title}
                    label={item.title}
                    onPress={() => {
                        onDismiss();
                        onPress();
                    }}
                    {...item}
                />
            ))}
        </BottomSheet>
    );
}
