// Lets a swipe to the left ask to delete a row. The row's own screen has a button for that too.
import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { COLOR_TOKENS, TONES } from '../../theme/tokens';
import { FeatherIcon } from './FeatherIcon';

const DELETE_DISTANCE = 88;
const ACTIVATION_DISTANCE = 20;

/**
 * `children(isSwiping)` renders the row, disabled during a swipe so that its end is not also a tap.
 * The row slides back at once, because `onDelete` asks for a confirmation.
 */
export function SwipeToDeleteRow({ onDelete, children }) {
    const [translateX] = useState(() => new Animated.Value(0));
    const [isSwiping, setIsSwiping] = useState(false);
    const pan = usePanGesture({
        activeOffsetX: -ACTIVATION_DISTANCE,
        // A vertical movement belongs to the list.
        failOffsetY: [-ACTIVATION_DISTANCE / 2, ACTIVATION_DISTANCE / 2],
        onActivate: () => setIsSwiping(true),
        onUpdate: ({ translationX }) =>
            translateX.setValue(Math.max(-DELETE_DISTANCE, Math.min(0, translationX))),
        onDeactivate: ({ translationX, canceled }) => {
            Animated.timing(translateX, {
                toValue: 0,
                duration: 150,
                useNativeDriver: true,
            }).start(() => setIsSwiping(false));
            if (!canceled && translationX <= -DELETE_DISTANCE) {
                onDelete();
            }
        },
    });
    return (
        <View>
            <View style={styles.action}>
                <FeatherIcon name="trash-2" size={20} color={TONES.danger.text} />
            </View>
            <GestureDetector gesture={pan} touchAction="pan-y">
                <Animated.View style={[styles.row, { transform: [{ translateX }] }]}>
                    {children(isSwiping)}
                </Animated.View>
            </GestureDetector>
        </View>
    );
}

const styles = StyleSheet.create({
    action: {
        alignItems: 'center',
        backgroundColor: TONES.danger.tint,
        bottom: 0,
        justifyContent: 'center',
        position: 'absolute',
        right: 0,
        top: 0,
        width: DELETE_DISTANCE,
    },
    row: { backgroundColor: COLOR_TOKENS.surface },
});
