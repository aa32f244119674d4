export function createFakeDocumentPicker() {
    return {};
}
