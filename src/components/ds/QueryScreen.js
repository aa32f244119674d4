// For a screen that needs its record first, such as an edit form: `children(data)` renders the
// whole screen, and a titled frame holds the loading and failure states.
import { QueryView } from './QueryView';
import { ScreenLayout } from './ScreenLayout';

export function QueryScreen({ title, query, children }) {
    if (query.data !== undefined) {
        return children(query.data);
    }
    return (
        <ScreenLayout title={title}>
            <QueryView query={query} />
        </ScreenLayout>
    );
}
