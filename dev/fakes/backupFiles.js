export function createFakeBackupFiles() {
    return {};
}
