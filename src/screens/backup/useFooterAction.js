// An action whose failure stays on the screen, in ActionFooter, until the next attempt.
import { useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useErrorDescriber } from '../../hooks/useErrorDescriber';

/** Takes useAsyncAction's arguments. Returns `{ run, isPending, failureMessage }`. */
export function useFooterAction(action, options) {
    const describeError = useErrorDescriber();
    const [error, setError] = useState(null);
    const { run, isPending } = useAsyncAction(
        (input) => {
            setError(null);
            return action(input);
        },
        { ...options, onError: setError },
    );
    return { run, isPending, failureMessage: error && describeError(error) };
}
