// Picks the point under the pin at the centre of the map.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { ActionButton, AppText, BottomSheet, ButtonRow, InlineAlert } from '../../components/ds';
import { useAdapters } from '../../context/RuntimeContext';
import { roundLocation } from '../../domain/mapCamera';
import { getMaxTileZoom } from '../../domain/mapTiles';
import { useErrorDescriber } from '../../hooks/useErrorDescriber';
import { SPACING } from '../../theme/tokens';
import { formatLocation } from './formatLocation';

// Türkiye.
const DEFAULT_CAMERA = { latitude: 39, longitude: 34, zoom: 5 };

/** `location` is the current point or null. `gpsError` is the failure that led here, if any. */
export function LocationSheet({ location, gpsError, onConfirm, onDismiss }) {
    const { t } = useTranslation();
    const describeError = useErrorDescriber();
    const { LocationMap } = useAdapters();
    const [camera, setCamera] = useState(
        location ? { ...location, zoom: getMaxTileZoom(location) } : DEFAULT_CAMERA,
    );
    const settingsAction = {
        label: t('location.openSettings'),
        onPress: () => Linking.openSettings(),
    };
    const footer = (
        <>
            <AppText isNumeric variant="medium" align="center" style={styles.coordinates}>
                {formatLocation(t, camera)}
            </AppText>
            <ButtonRow>
                <ActionButton
                    variant="secondary"
                    label={t(location ? 'common.cancel' : 'location.skip')}
                    onPress={onDismiss}
                />
                <ActionButton
                    label={t('location.confirm')}
                    onPress={() => onConfirm(roundLocation(camera))}
                />
            </ButtonRow>
        </>
    );
    return (
        <BottomSheet
            isTall
            title={t('location.sheetTitle')}
            subtitle={t('location.instructions')}
            footer={footer}
            onDismiss={onDismiss}
        >
            {gpsError ? (
                <View style={styles.alert}>
                    <InlineAlert
                        message={describeError(gpsError)}
                        action={gpsError.code === 'LOCATION_DENIED' ? settingsAction : null}
                    />
                </View>
            ) : null}
            <LocationMap camera={camera} onCameraChange={setCamera} />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    alert: { paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg },
    coordinates: { paddingVertical: SPACING.xs },
});
