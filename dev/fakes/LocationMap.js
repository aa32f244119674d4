// Android's map view, on the tiles that Vite serves from the root.
import { TileMap } from '../../src/components/map/TileMap';

export function FakeLocationMap(props) {
    return <TileMap tileBaseUri="." {...props} />;
}
