// Why an export did not happen. An empty period is a notice, and anything else a failure.
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../../components/ds';
import { useErrorDescriber } from '../../hooks/useErrorDescriber';

export function ExportAlert({ error }) {
    const { t } = useTranslation();
    const describeError = useErrorDescriber();
    return error.code === 'NOTHING_TO_EXPORT' ? (
        <InlineAlert tone="neutral" icon="inbox" title={describeError(error)} />
    ) : (
        <InlineAlert
            tone="danger"
            title={t('reports.notGenerated')}
            message={describeError(error)}
        />
    );
}
