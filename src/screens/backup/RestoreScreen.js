// Restores a backup in three steps: the file, its passphrase, and a review of what it holds.
import { useState } from 'react';

import { useServices } from '../../context/RuntimeContext';
import { RestoreFileStep } from './RestoreFileStep';
import { RestorePassphraseStep } from './RestorePassphraseStep';
import { RestoreReviewStep } from './RestoreReviewStep';
import { useFooterAction } from './useFooterAction';

export function RestoreScreen({ route }) {
    const [file, setFile] = useState(null);
    const [inspection, setInspection] = useState(null);
    const pickAction = useFooterAction(useServices().restore.pickBackupFile, {
        onSuccess: setFile,
    });

    function pickAnotherFile() {
        setFile(null);
        pickAction.run();
    }

    if (inspection) {
        return (
            <RestoreReviewStep
                file={file}
                inspection={inspection}
                isLedgerLocked={Boolean(route.params?.isLedgerLocked)}
            />
        );
    }
    if (file) {
        return (
            <RestorePassphraseStep
                file={file}
                onChangeFile={pickAnotherFile}
                onInspected={setInspection}
            />
        );
    }
    return <RestoreFileStep pickAction={pickAction} />;
}
