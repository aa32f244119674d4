// A ListRow that switches something on or off.
import { ListRow } from './ListRow';
import { ToggleSwitch } from './ToggleSwitch';

export function ToggleRow({ isOn, onChange, ...props }) {
    return (
        <ListRow
            role="switch"
            aria-checked={isOn}
            trailing={<ToggleSwitch isOn={isOn} />}
            onPress={() => onChange(!isOn)}
            {...props}
        />
    );
}
