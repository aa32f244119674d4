// The loading and failure states of a useAsyncQuery. `children(data)` renders the content.
import { useTranslation } from 'react-i18next';

import { useErrorDescriber } from '../../hooks/useErrorDescriber';
import { DelayedSpinner } from './DelayedSpinner';
import { EmptyView } from './EmptyView';

export function QueryView({ query, children }) {
    const { t } = useTranslation();
    const describeError = useErrorDescriber();
    if (query.error) {
        return (
            <EmptyView
                icon="alert-circle"
                tone="danger"
                title={t('common.loadFailed')}
                message={describeError(query.error)}
                action={{ label: t('common.tryAgain'), onPress: query.reload }}
            />
        );
    }
    return query.data === undefined ? <DelayedSpinner /> : children(query.data);
}
