export function createFakeShareSheet() {
    return {};
}
