// FlashList with the settings that every list in the app shares.
import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// With anchoring, a row added at the top would appear above the visible area.
const NO_SCROLL_ANCHORING = { disabled: true };

const RowCountContext = createContext(null);

/** FlashList throws "not enough layouts" if a row reports its size after the list has shrunk. */
function Cell({ index, onLayout, ...props }) {
    const rowCount = useContext(RowCountContext);
    return <View {...props} onLayout={(event) => index < rowCount.current && onLayout(event)} />;
}

export function VirtualList({ data, ...props }) {
    const rowCount = useRef(data.length);
    useLayoutEffect(() => {
        rowCount.current = data.length;
    }, [data.length]);
    return (
        <RowCountContext.Provider value={rowCount}>
            <FlashList
                data={data}
                CellRendererComponent={Cell}
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
                {...props}
            />
        </RowCountContext.Provider>
    );
}
