// Writes a backup with a passphrase, and opens the share sheet.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/RuntimeContext';
import { showSuccessToast } from '../../utils/toasts';
import { BackupFormStep } from './BackupFormStep';
import { BackupShareStep } from './BackupShareStep';
import { useFooterAction } from './useFooterAction';

export function BackupScreen({ navigation }) {
    const { t } = useTranslation();
    const [backup, setBackup] = useState(null);
    const shareAction = useFooterAction(useServices().backup.shareBackup, {
        onSuccess: (isShared) => {
            if (isShared) {
                showSuccessToast(t('backup.share.done'));
                navigation.goBack();
            }
        },
    });

    function startSharing(createdBackup) {
        // The user may have left while the file was being written.
        if (navigation.isFocused()) {
            setBackup(createdBackup);
            shareAction.run(createdBackup);
        }
    }

    return backup ? (
        <BackupShareStep backup={backup} shareAction={shareAction} />
    ) : (
        <BackupFormStep onCreated={startSharing} />
    );
}
