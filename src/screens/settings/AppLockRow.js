// Turns the app lock on or off, after the phone's own prompt.
import { useTranslation } from 'react-i18next';

import { ToggleRow } from '../../components/ds';
import { useServices, useSettings } from '../../context/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { showSuccessToast } from '../../utils/toasts';

export function AppLockRow() {
    const { t } = useTranslation();
    const { lockEnabled } = useSettings();
    const toggleAction = useAsyncAction(useServices().appLock.setAppLockEnabled, {
        failureTitleKey: 'appLock.notChanged',
        onSuccess: (isChanged, isEnabled) => {
            if (isChanged) {
                showSuccessToast(t(isEnabled ? 'appLock.turnedOn' : 'appLock.turnedOff'));
            }
        },
    });
    return (
        <ToggleRow
            icon="lock"
            label={t('appLock.title')}
            title={t('appLock.title')}
            subtitle={t('appLock.detail')}
            isOn={lockEnabled}
            onChange={toggleAction.run}
        />
    );
}
