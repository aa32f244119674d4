// The empty view of a filtered list.
import { useTranslation } from 'react-i18next';

import { EmptyView } from './EmptyView';

export function NoMatchesView({ onClear }) {
    const { t } = useTranslation();
    return (
        <EmptyView
            icon="search"
            title={t('common.noMatches')}
            action={{ label: t('common.clearFilters'), onPress: onClear }}
        />
    );
}
