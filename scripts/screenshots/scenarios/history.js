import { deleteSettledPayment, matchFieldName, openCashBook, showReadError } from '../steps';

async function openHistory(app) {
    await app.tap(app.t('cash.book.more'));
    await app.tap(app.t('cash.menu.history.title'));
}

async function chooseRecordType(app, label) {
    await app.tap(matchFieldName(app.t('history.recordType')));
    await app.tap(label);
}

export default [
    {
        name: 'history-empty',
        async run(app, capture) {
            const { t } = app;
            await openCashBook(app);
            await openHistory(app);
            await capture('first-use');
            await chooseRecordType(app, t('history.record.entry'));
            await capture('no-matches');
            await showReadError(app, () => app.tap(t('common.clearFilters')));
            await capture('read-error');
        },
    },
    ...['sample', 'extreme'].map((data) => ({
        name: `history-${data}`,
        data,
        async run(app, capture) {
            const { t } = app;
            await openCashBook(app);
            await app.tap(matchFieldName(t('common.period')));
            await app.tap(t('terms.period.lastMonth'));
            await app.tap(t('common.search'));
            await deleteSettledPayment(app);
            await openHistory(app);
            await chooseRecordType(app, t('history.allRecords'));
            await capture('events');
        },
    })),
];
