// useAsyncQuery for a list that loads page by page.
import { useRef, useState } from 'react';

import { PAGE_ROW_COUNT } from '../domain/constants';
import { useAsyncAction } from './useAsyncAction';
import { useAsyncQuery } from './useAsyncQuery';

/**
 * Calls `loadPage(filter, { cursor, limit })`, where `cursor` is the last loaded row. Returns the
 * query, with every loaded row in `data`, and `loadMore`. A reload keeps the list's length.
 */
export function usePagedQuery(loadPage, filter, options) {
    const filterKey = JSON.stringify(filter);
    const loaded = useRef({ filterKey, rowCount: PAGE_ROW_COUNT });
    const [extension, setExtension] = useState(null);

    async function loadFirstRows() {
        if (loaded.current.filterKey !== filterKey) {
            loaded.current = { filterKey, rowCount: PAGE_ROW_COUNT };
        }
        const limit = loaded.current.rowCount;
        const rows = await loadPage(filter, { limit });
        return { rows, hasMore: rows.length === limit };
    }

    const query = useAsyncQuery(loadFirstRows, [filterKey], options);
    const list = extension && extension.base === query.data ? extension : query.data;

    const loadMoreAction = useAsyncAction(
        async () => {
            if (!list?.hasMore || query.isLoading) {
                return;
            }
            const page = await loadPage(filter, {
                cursor: list.rows.at(-1),
                limit: PAGE_ROW_COUNT,
            });
            const rows = [...list.rows, ...page];
            loaded.current = { filterKey, rowCount: Math.max(rows.length, PAGE_ROW_COUNT) };
            setExtension({ base: query.data, rows, hasMore: page.length === PAGE_ROW_COUNT });
        },
        { failureTitleKey: 'common.loadFailed' },
    );

    return { ...query, data: list?.rows, loadMore: loadMoreAction.run };
}
