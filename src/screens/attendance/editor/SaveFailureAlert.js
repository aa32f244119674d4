// Why the last save was rejected. A message about one field is shown beside that field.
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { InlineAlert } from '../../../components/ds';

export function SaveFailureAlert({ draftStore }) {
    const { t } = useTranslation();
    const failure = useStore(draftStore, (state) => state.failure);
    if (!failure) {
        return null;
    }
    return (
        <InlineAlert
            tone="danger"
            title={t('common.notSaved')}
            message={failure.workerId ? t('common.checkFields') : failure.message}
        />
    );
}
