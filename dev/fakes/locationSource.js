export function createFakeLocationSource() {
    return {};
}
