// A share sheet that keeps the argument of each call in `sharedItems`.

export function createFakeShareSheet() {
    const shareSheet = {
        modes: ['sharing', 'cancelled'],
        mode: 'sharing',
        sharedItems: [],
        shareFiles: recordItem,
        shareText: recordItem,
    };

    async function recordItem(item) {
        shareSheet.sharedItems.push(item);
        return shareSheet.mode === 'sharing';
    }

    return shareSheet;
}
