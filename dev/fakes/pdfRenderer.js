export function createFakePdfRenderer() {
    return {};
}
