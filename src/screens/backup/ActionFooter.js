// A screen's main button, below the reason why its last attempt failed.
import { ActionButton, InlineAlert } from '../../components/ds';

/** Other props go to ActionButton. */
export function ActionFooter({ failureTitle, failureMessage, ...buttonProps }) {
    return (
        <>
            {failureMessage ? (
                <InlineAlert tone="danger" title={failureTitle} message={failureMessage} />
            ) : null}
            <ActionButton {...buttonProps} />
        </>
    );
}
