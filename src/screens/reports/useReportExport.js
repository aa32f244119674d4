// Runs one export at a time, and keeps its progress and its failure for the screen.
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../context/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/**
 * Returns `{ run(request), cancel, pendingFormat, progress, error, clearError }`. The format 'text'
 * shares a worker's statement as a message. Unmounting cancels the export.
 */
export function useReportExport({ onShared } = {}) {
    const { exportReport, shareStatementText } = useServices().reports;
    const abortController = useRef(null);
    const [state, setState] = useState({});
    const cancel = () => abortController.current?.abort();

    useEffect(() => cancel, []);

    const { run } = useAsyncAction(
        (request) => {
            const pendingFormat = request.format;
            abortController.current = new AbortController();
            setState({ pendingFormat });
            return pendingFormat === 'text'
                ? shareStatementText(request)
                : exportReport(request, {
                      signal: abortController.current.signal,
                      onProgress: (progress) => setState({ pendingFormat, progress }),
                  });
        },
        {
            onSuccess({ isShared }) {
                setState({});
                if (isShared) {
                    onShared?.();
                }
            },
            onError: (error) => setState(error.code === 'EXPORT_CANCELLED' ? {} : { error }),
        },
    );

    const clearError = () => setState(({ error, ...otherState }) => otherState);
    return { ...state, run, cancel, clearError };
}
