// Exports: reports as PDF, XLSX or text, written to the cache and handed to the share sheet.

/** Runs at launch, not after sharing, because the receiving app reads the file later. */
export function purgeExports({ fileStore }) {
    return fileStore.removeExports();
}
