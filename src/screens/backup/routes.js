import { BackupScreen } from './BackupScreen';
import { DeleteAllDataScreen } from './DeleteAllDataScreen';
import { RestoreScreen } from './RestoreScreen';

export const BACKUP_ROUTES = {
    Backup: BackupScreen,
    Restore: RestoreScreen,
    DeleteAllData: DeleteAllDataScreen,
};
