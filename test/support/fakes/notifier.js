export function createFakeNotifier() {
    return {};
}
