// The map on Android, from the tiles in the APK's assets. react-native-maps is not linked here,
// because it draws nothing on Android without a Google API key.
import { TileMap } from '../components/map/TileMap';

export function LocationMap(props) {
    return <TileMap tileBaseUri="asset:/tiles" {...props} />;
}
