// Steps that several scenarios share.

/** Matches a select box or a chip, whose accessible name is `label: value`. */
export function matchFieldName(label) {
    return new RegExp(`^${label}:`);
}

export async function openCashBook(app) {
    await app.tap(app.t('home.cashBook'));
    await app.waitForText(app.t('cash.book.in'));
}

/** Makes reads fail, runs `startLoad`, and waits for the failure state. */
export async function showReadError(app, startLoad) {
    await app.setMode('ledgerFile', 'readError');
    await startLoad();
    await app.waitForText(app.t('common.loadFailed'));
}

/** From last month's cash book with its search open: deletes a payment and reopens its settlement. */
export async function deleteSettledPayment(app) {
    const { t } = app;
    await app.typeText(t('cash.book.search'), 'ali yildiz');
    await app.tap(new RegExp(`${t('terms.cashType.payment')} · Ali Yıldız`));
    await app.tap(t('cash.delete.label'));
    await app.tap(t('common.delete'));
    await app.tap(t('common.reopen.confirm'));
}
