export function createFakeFileStore() {
    return {};
}
