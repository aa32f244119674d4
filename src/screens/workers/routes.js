import { AssignmentFormScreen } from './AssignmentFormScreen';
import { PayTermsFormScreen } from './PayTermsFormScreen';
import { WorkerFormScreen } from './WorkerFormScreen';
import { WorkerImportScreen } from './WorkerImportScreen';
import { WorkerProfileScreen } from './WorkerProfileScreen';
import { WorkersScreen } from './WorkersScreen';

export const WORKER_ROUTES = {
    Workers: WorkersScreen,
    WorkerForm: WorkerFormScreen,
    WorkerImport: WorkerImportScreen,
    WorkerProfile: WorkerProfileScreen,
    PayTermsForm: PayTermsFormScreen,
    AssignmentForm: AssignmentFormScreen,
};
