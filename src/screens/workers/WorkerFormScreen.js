// Creates a worker, or edits the one that `workerId` names.
import { EditWorkerForm } from './EditWorkerForm';
import { NewWorkerForm } from './NewWorkerForm';

export function WorkerFormScreen({ route }) {
    const { workerId, defaultSiteId } = route.params ?? {};
    return workerId ? (
        <EditWorkerForm workerId={workerId} />
    ) : (
        <NewWorkerForm requestedSiteId={defaultSiteId} />
    );
}
