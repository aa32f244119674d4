import { deleteSettledPayment, matchFieldName, openCashBook, showReadError } from '../steps';

export default [
    {
        name: 'cash-empty',
        async run(app, capture) {
            const { t } = app;
            await openCashBook(app);
            await capture('first-use');
            await app.tap(t('cash.menu.openingCash.title'));
            await app.tap(t('common.save'));
            await capture('form-invalid');
            await app.typeText(t('common.amount'), '25000');
            await app.pickDate(matchFieldName(t('common.date')), '2027-03-01');
            await app.setMode('ledgerFile', 'diskFull');
            await app.tap(t('common.save'));
            await capture('form-disk-full');
            await app.setMode('ledgerFile', 'working');
            await app.tap(t('common.save'));
            await app.waitForText(t('cash.book.emptyPeriod'));
            await capture('period');
            await app.tap(t('cash.book.add'));
            await app.tap(t('terms.cashType.advance'));
            await capture('form-no-workers');
            await app.tap(t('common.close'));
            await app.tap(t('terms.cashType.transfer'));
            await app.pickDate(matchFieldName(t('common.date')), '2027-05-01');
            await capture('form-scheduled-transfer');
            await app.tap(t('common.back'));
            await app.tap(t('common.discard.confirm'));
            await showReadError(app, () => app.tap(t('cash.book.showAllDates')));
            await capture('read-error');
        },
    },
    ...['sample', 'extreme'].map((data) => ({
        name: `cash-${data}`,
        data,
        async run(app, capture) {
            const { t } = app;
            await openCashBook(app);
            await app.waitForText(t('cash.book.scheduled'));
            await capture('book');
            await app.tap(t('cash.book.more'));
            await capture('menu');
            await app.tap(t('common.close'));
            await app.tap(/40 bags of cement/);
            await capture('form-edit');
            await app.tap(matchFieldName(t('cash.category.label')));
            await capture('form-categories');
            await app.tap(t('common.close'));
            await app.tap(t('cash.delete.label'));
            await capture('form-delete');
            await app.tap(t('common.cancel'));
            await app.tap(t('common.back'));
            await app.tap(matchFieldName(t('common.period')));
            await app.tap(t('terms.period.lastMonth'));
            await capture('book-last-month');
            await app.tap(t('common.search'));
            await app.typeText(t('cash.book.search'), 'xyz');
            await app.waitForText(t('common.noMatches'));
            await capture('no-matches');

            await deleteSettledPayment(app);
            await app.tap(t('cash.book.add'));
            await app.tap(t('terms.cashType.advance'));
            await capture('form-workers');
            await app.tap(/^Ali Yıldız/);
            await app.typeText(t('common.amount'), '2500');
            await capture('form-advance');
            await app.tap(t('terms.cashType.payment'));
            await app.page.getByRole('switch').scrollIntoViewIfNeeded();
            await capture('form-payment');
        },
    })),
];
