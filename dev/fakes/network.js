export function createFakeNetwork() {
    return {};
}
