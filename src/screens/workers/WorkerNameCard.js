// Names the worker whom a form changes.
import { InitialsBadge, ListRow, ListSection } from '../../components/ds';

export function WorkerNameCard({ name }) {
    return (
        <ListSection>
            <ListRow leading={<InitialsBadge name={name} />} title={name} />
        </ListSection>
    );
}
