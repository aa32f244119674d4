// What lies over a map: the pin at its centre, the zoom buttons and the data credit.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import Svg, { Circle, Path } from 'react-native-svg';

import { MIN_ZOOM, zoomCamera } from '../../domain/mapCamera';
import { COLOR_TOKENS, GROUP_STYLE, RADII, SPACING } from '../../theme/tokens';
import { AppText, IconAction } from '../ds';

const PIN_WIDTH = 32;
const PIN_HEIGHT = 42;
const PIN_PATH = 'M16 41C16 41 2 26 2 15.5a14 14 0 0 1 28 0C30 26 16 41 16 41Z';

export function MapOverlay({ camera, maxZoom, onCameraChange }) {
    const { t } = useTranslation();
    const changeZoom = (zoomChange) =>
        onCameraChange((current) => zoomCamera(current, zoomChange, maxZoom));
    return (
        <>
            <View aria-hidden style={styles.pin}>
                <Svg width={PIN_WIDTH} height={PIN_HEIGHT}>
                    <Path
                        d={PIN_PATH}
                        fill={COLOR_TOKENS.accent}
                        stroke={COLOR_TOKENS.surface}
                        strokeWidth={2}
                    />
                    <Circle cx={16} cy={15.5} r={5} fill={COLOR_TOKENS.surface} />
                </Svg>
            </View>
            <View style={styles.zoomButtons}>
                <IconAction
                    icon="plus"
                    label={t('location.zoomIn')}
                    isDisabled={camera.zoom >= maxZoom}
                    onPress={() => changeZoom(1)}
                />
                <Divider />
                <IconAction
                    icon="minus"
                    label={t('location.zoomOut')}
                    isDisabled={camera.zoom <= MIN_ZOOM}
                    onPress={() => changeZoom(-1)}
                />
            </View>
            <View style={styles.credit}>
                <AppText variant="caption">{t('location.mapCredit')}</AppText>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    pin: {
        left: '50%',
        marginLeft: -PIN_WIDTH / 2,
        marginTop: -PIN_HEIGHT,
        pointerEvents: 'none',
        position: 'absolute',
        top: '50%',
    },
    zoomButtons: { ...GROUP_STYLE, bottom: SPACING.xxl, position: 'absolute', right: SPACING.md },
    credit: {
        backgroundColor: COLOR_TOKENS.surface,
        borderTopLeftRadius: RADII.sm,
        bottom: 0,
        paddingHorizontal: SPACING.sm,
        paddingVertical: 2,
        position: 'absolute',
        right: 0,
    },
});
