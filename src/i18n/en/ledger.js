export default {
    lockedTitle: 'Your ledger is locked',
    retry: 'Retry',
};
