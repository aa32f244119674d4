// The map on iOS: MapKit, with the bundled tiles in place of Apple's.
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import MapView, { LocalTile } from 'react-native-maps';

import { MapOverlay } from '../components/map/MapOverlay';
import { TILE_SIZE_DP } from '../domain/mapCamera';
import { getMaxTileZoom, TILE_IMAGE_SIZE_PX } from '../domain/mapTiles';

const TILE_PATH_TEMPLATE = `${BlobUtil.fs.dirs.MainBundleDir}/tiles/{z}/{x}/{y}.png`;
const ANIMATION_DURATION_MS = 250;
// MapKit does not return exactly the region that it was given.
const ZOOM_TOLERANCE = 0.1;

/** LocalTile does not scale tiles up, and on a 3× screen MapKit can ask for the next zoom's. */
function getMaxZoom(location) {
    return getMaxTileZoom(location) - 1;
}

/** MapKit enlarges `latitudeDelta` to fit the view, so `longitudeDelta` alone sets the zoom. */
function toRegion(camera, baseLongitudeDelta) {
    const { latitude, longitude } = camera;
    const longitudeDelta = baseLongitudeDelta / 2 ** Math.min(camera.zoom, getMaxZoom(camera));
    return { latitude, longitude, longitudeDelta, latitudeDelta: longitudeDelta / 100 };
}

/** Fills the window's width. `onCameraChange` is the state setter of `camera`. */
export function LocationMap({ camera, onCameraChange }) {
    const { t } = useTranslation();
    // The longitude range that the view spans at zoom 0.
    const baseLongitudeDelta = (360 * useWindowDimensions().width) / TILE_SIZE_DP;
    const mapRef = useRef(null);
    const shownCamera = useRef(camera);

    useEffect(() => {
        if (camera !== shownCamera.current) {
            const region = toRegion(camera, baseLongitudeDelta);
            mapRef.current.animateToRegion(region, ANIMATION_DURATION_MS);
        }
    }, [camera, baseLongitudeDelta]);

    function reportRegion({ latitude, longitude, longitudeDelta }) {
        const zoom = Math.log2(baseLongitudeDelta / longitudeDelta);
        const reported = { latitude, longitude, zoom };
        const maxZoom = getMaxZoom(reported);
        shownCamera.current = reported;
        onCameraChange(zoom > maxZoom + ZOOM_TOLERANCE ? { ...reported, zoom: maxZoom } : reported);
    }

    return (
        <View style={styles.map}>
            <MapView
                ref={mapRef}
                aria-label={t('location.map')}
                initialRegion={toRegion(camera, baseLongitudeDelta)}
                pitchEnabled={false}
                rotateEnabled={false}
                style={styles.map}
                onPress={({ nativeEvent }) =>
                    onCameraChange({ ...camera, ...nativeEvent.coordinate })
                }
                onRegionChangeComplete={reportRegion}
            >
                <LocalTile pathTemplate={TILE_PATH_TEMPLATE} tileSize={TILE_IMAGE_SIZE_PX} />
            </MapView>
            <MapOverlay
                camera={camera}
                maxZoom={getMaxZoom(camera)}
                onCameraChange={onCameraChange}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    map: { flex: 1 },
});
