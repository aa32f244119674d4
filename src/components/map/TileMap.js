// A map of the bundled tiles that needs no map SDK. A drag pans, a pinch zooms and a tap centres.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import {
    GestureDetector,
    useCompetingGestures,
    usePanGesture,
    usePinchGesture,
    useSimultaneousGestures,
    useTapGesture,
} from 'react-native-gesture-handler';

import { moveCamera, TILE_SIZE_DP, zoomCamera } from '../../domain/mapCamera';
import { getMaxTileZoom, getTilePath, listVisibleTiles } from '../../domain/mapTiles';
import { COLOR_TOKENS } from '../../theme/tokens';
import { MapOverlay } from './MapOverlay';

/** How many zoom levels past the last tile the map allows, by scaling that tile up. */
const OVERZOOM_LEVEL_COUNT = 2;
const MAX_ZOOM = 10;
// Neighbouring tiles overlap by this much, or rounding leaves a hairline between them.
const TILE_OVERLAP_DP = 0.5;

/** A transform moves and scales a tile without a new layout or a new decode of its image. */
function getTileTransform({ left, top, size }) {
    const centerOffset = (size - TILE_SIZE_DP) / 2;
    return [
        { translateX: left + centerOffset },
        { translateY: top + centerOffset },
        { scale: (size + TILE_OVERLAP_DP) / TILE_SIZE_DP },
    ];
}

/**
 * `onCameraChange` is the state setter of `camera`. `tileBaseUri` is the address of the tile
 * directory, which differs by platform.
 */
export function TileMap({ camera, tileBaseUri, onCameraChange }) {
    const { t } = useTranslation();
    const [viewSize, setViewSize] = useState(null);
    const maxZoom = Math.min(getMaxTileZoom(camera) + OVERZOOM_LEVEL_COUNT, MAX_ZOOM);
    const moveBy = (offsetX, offsetY) =>
        onCameraChange((current) => moveCamera(current, offsetX, offsetY));

    const pan = usePanGesture({
        testID: 'mapPan',
        averageTouches: true,
        onUpdate: ({ changeX, changeY }) => moveBy(-changeX, -changeY),
    });
    const pinch = usePinchGesture({
        testID: 'mapPinch',
        onUpdate: ({ scaleChange }) =>
            onCameraChange((current) => zoomCamera(current, Math.log2(scaleChange), maxZoom)),
    });
    const tap = useTapGesture({
        testID: 'mapTap',
        onActivate: ({ x, y }) => moveBy(x - viewSize.width / 2, y - viewSize.height / 2),
    });
    const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);

    return (
        <View style={styles.map}>
            <GestureDetector gesture={gesture}>
                <View
                    accessible
                    role="img"
                    aria-label={t('location.map')}
                    collapsable={false}
                    style={styles.map}
                    onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
                >
                    {(viewSize ? listVisibleTiles(camera, viewSize) : []).map((tile) => (
                        <Image
                            key={tile.key}
                            fadeDuration={0}
                            source={{ uri: `${tileBaseUri}/${getTilePath(tile)}` }}
                            style={[styles.tile, { transform: getTileTransform(tile) }]}
                        />
                    ))}
                </View>
            </GestureDetector>
            <MapOverlay camera={camera} maxZoom={maxZoom} onCameraChange={onCameraChange} />
        </View>
    );
}

const styles = StyleSheet.create({
    map: { backgroundColor: COLOR_TOKENS.fill, flex: 1, overflow: 'hidden' },
    tile: { height: TILE_SIZE_DP, left: 0, position: 'absolute', top: 0, width: TILE_SIZE_DP },
});
