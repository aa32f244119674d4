// A decorative icon. The control around it carries the label.
import { Feather } from '@react-native-vector-icons/feather/static';

import { COLOR_TOKENS } from '../../theme/tokens';

export function FeatherIcon({ name, size = 18, color = COLOR_TOKENS.textSecondary, style }) {
    return <Feather aria-hidden name={name} size={size} color={color} style={style} />;
}
