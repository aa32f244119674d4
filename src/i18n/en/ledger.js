export default {
    lockedTitle: 'Your ledger is locked',
    updateTitle: 'Kalfa needs an update',
    retry: 'Retry',
    recovery: 'If Retry does not help',
    restoreDetail: 'You need the file and its passphrase',
    keptAside: 'The locked ledger is kept aside on this phone. Nothing overwrites it.',
    launchIncomplete: 'Kalfa did not start completely',
    typeWord: 'Type {{word}} to confirm',
    newLedger: {
        title: 'Start a new ledger',
        detail: 'Begin with no records',
        warningTitle: 'You will start with no records',
        warning:
            'Kalfa will no longer open the locked ledger. First restart the phone and tap Retry, or restore a backup.',
        word: 'NEW',
        confirm: 'Start new ledger',
        failed: 'Not started',
        done: 'New ledger started',
    },
    deleteAll: {
        title: 'Delete all data',
        warningTitle: 'This cannot be undone',
        warning:
            'Every record, reminder and setting is removed from this phone. Files that you have shared stay where they are.',
        word: 'DELETE',
        confirm: 'Delete everything',
        failed: 'Deletion did not finish',
        done: 'All data deleted',
    },
    errors: {
        TYPED_WORD_DIFFERS: 'Type the word shown above.',
    },
};
