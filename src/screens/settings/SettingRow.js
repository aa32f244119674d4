// A setting's name and value. While it is being changed, `renderSheet(onDismiss)` shows its sheet.
import { useState } from 'react';

import { AppText, ListRow } from '../../components/ds';

export function SettingRow({ icon, title, valueText, renderSheet }) {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <ListRow
                hasChevron
                icon={icon}
                label={`${title}: ${valueText}`}
                title={title}
                trailing={<AppText tone="neutral">{valueText}</AppText>}
                onPress={() => setIsOpen(true)}
            />
            {isOpen ? renderSheet(() => setIsOpen(false)) : null}
        </>
    );
}
