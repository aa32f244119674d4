// Puts the lock screen over its children. They mount at the first unlock and then stay mounted, so
// a form in progress survives locking.
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/ds';
import { COLOR_TOKENS } from '../../theme/tokens';
import { AppLockContext } from './AppLockContext';
import { LockScreen } from './LockScreen';
import { useAppLock } from './useAppLock';

export function AppLockLayer({ children }) {
    const { isLocked, hasBeenUnlocked, isCovered, error, unlock, turnOff } = useAppLock();
    const isHidden = isLocked || isCovered;
    return (
        <AppLockContext.Provider value={isLocked}>
            {/* Were it collapsable, a change of opacity would move its native children. */}
            <View
                collapsable={false}
                aria-hidden={isHidden}
                style={[styles.content, isHidden && styles.hidden]}
            >
                {hasBeenUnlocked ? children : null}
            </View>
            {isLocked ? <LockScreen error={error} onUnlock={unlock} onTurnOff={turnOff} /> : null}
            {isCovered && !isLocked ? (
                <View style={styles.cover}>
                    <BrandMark size={72} />
                </View>
            ) : null}
        </AppLockContext.Provider>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
    hidden: { opacity: 0, pointerEvents: 'none' },
    cover: {
        ...StyleSheet.absoluteFill,
        alignItems: 'center',
        backgroundColor: COLOR_TOKENS.surface,
        justifyContent: 'center',
    },
});
