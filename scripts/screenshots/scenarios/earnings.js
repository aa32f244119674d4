import { choosePeriod } from '../choosePeriod';
import { matchFieldName, showReadError } from '../steps';

const startsWith = (text) => new RegExp(`^${text}`);

/** Scrolls the list under the middle of the screen. */
async function scrollList(app, deltaY) {
    await app.page.mouse.move(180, 330);
    await app.page.mouse.wheel(0, deltaY);
}

async function openEarnings(app, workerName) {
    await app.tap(app.t('home.earnings'));
    await app.typeText(app.t('common.search'), workerName);
    // A tap during the search's debounce can land on a row that is moving.
    await app.findControl(startsWith('Ali Yıldız')).waitFor({ state: 'hidden' });
    await app.tap(startsWith(workerName));
    await choosePeriod(app, 'lastMonth');
    await app.waitForText(app.t('earnings.settlement.none'));
}

async function runPayroll(app, capture) {
    const { t } = app;
    await app.tap(t('home.payday'));
    await app.waitForText(t('earnings.payroll.earned'));
    await capture('list');
    await app.tap(/^Ali Yıldız/);
    await app.typeText(t('common.amount'), '10000');
    await app.tap(t('terms.method.bank'));
    await capture('line');
    await app.tap(t('common.apply'));
    await app.tap(startsWith(t('earnings.payroll.include', { workerName: 'Cem Öztürk' })));
    await capture('edited');
    await app.tap(t('common.clear'));
    await capture('cleared');
    await app.tap(t('earnings.payroll.selectAll'));
    await app.tap(/ · ₺/);
    await capture('confirmation');
    await app.setMode('ledgerFile', 'diskFull');
    await app.tap(t('earnings.payroll.confirm'));
    await app.waitForText(t('errors.DISK_FULL'));
    await capture('disk-full');
    await app.setMode('ledgerFile', 'working');
    await app.tap(t('earnings.payroll.confirm'));
    await app.waitForText(t('earnings.payroll.selected', { count: 0 }));
    await capture('remainder');
    await app.tap(t('earnings.payroll.selectAll'));
    await app.tap(/ · ₺/);
    await app.tap(t('earnings.payroll.confirm'));
    await app.waitForText(t('earnings.payroll.allPaid'));
    await capture('all-paid');
}

async function runSettlement(app, capture) {
    const { t } = app;
    await app.tap(t('home.earnings'));
    await app.waitForText(t('earnings.chooseWorker'));
    await capture('workers');
    await app.tap(t('common.back'));
    await openEarnings(app, 'Cem Öztürk');
    await capture('top');
    await scrollList(app, 430);
    await capture('lines');
    await app.tap(t('earnings.settlement.record'));
    await capture('full-payment');
    await app.tap(t('earnings.settlement.paymentType.partial'));
    await app.typeText(t('common.amount'), '15000');
    await capture('partial-payment');
    await app.tap(t('common.save'));
    await app.waitForText(t('earnings.settlement.recorded'));
    await scrollList(app, -2000);
    await capture('open');
    await scrollList(app, 2000);
    await capture('bottom');
    await app.tap(t('earnings.settlements.title'));
    await app.waitForText(t('terms.settlementStatus.paid'));
    await capture('settlements');
    await app.tap(new RegExp(`2027.*${t('terms.settlementStatus.paid')}`));
    await capture('settlement');
    await app.tap(t('earnings.settlement.reopen.action'));
    await capture('reopen');
    await app.tap(t('common.cancel'));
    await app.tap(t('earnings.showEarnings'));
    await app.waitForText(t('earnings.includesLaterPeriods'));
    await capture('paid');
    await app.tap(matchFieldName(t('common.period')));
    await app.pickDate(matchFieldName(t('common.to')), '2027-04-06');
    await app.tap(t('common.apply'));
    await app.waitForText(t('earnings.overlap.title', { count: 2 }));
    await capture('overlap');
}

async function runCorrections(app, capture) {
    const { t } = app;
    await openEarnings(app, 'Mehmet Kaya');
    await capture('debt');
    await scrollList(app, 480);
    await capture('debt-lines');
    await app.tap(t('earnings.settlement.record'));
    await capture('debt-settlement');
    await app.tap(t('common.close'));
    await app.tap(t('earnings.addAdjustment'));
    await app.tap(t('common.save'));
    await capture('adjustment-invalid');
    await app.tap(t('terms.adjustmentType.deduction'));
    await app.typeText(t('common.amount'), '450');
    await app.typeText(t('earnings.adjustment.reason'), 'Matkap');
    await capture('adjustment');
    await app.tap(t('common.save'));
    await app.tap(/Matkap/);
    await app.tap(t('earnings.adjustment.delete.action'));
    await capture('adjustment-delete');
    await app.tap(t('common.delete'));
    await app.tap(t('earnings.recalculation.title'));
    await app.waitForText(t('earnings.recalculation.unchanged'));
    await capture('recalculation');
}

async function runRecalculation(app, capture) {
    const { t } = app;
    await app.tap(t('home.workers'));
    await app.tap(/^Ali Arslan/);
    await app.tap(t('workers.payTerms.change'));
    await app.typeText(t('workers.payTerms.rate.daily'), '1400');
    await app.pickDate(matchFieldName(t('workers.payTerms.appliesFrom')), '2027-03-15');
    await app.tap(t('common.save'));
    await app.tap(t('workers.payTerms.recalculate.confirm'));
    await choosePeriod(app, 'lastMonth');
    await app.page.getByRole('switch').waitFor();
    await capture('raise');
}

export default [
    ...['sample', 'extreme'].flatMap((data) => [
        { name: `earnings-payroll-${data}`, data, run: runPayroll },
        { name: `earnings-settlement-${data}`, data, run: runSettlement },
    ]),
    { name: 'earnings-corrections', data: 'sample', run: runCorrections },
    { name: 'earnings-recalculation', data: 'sample', run: runRecalculation },
    {
        name: 'earnings-empty',
        async run(app, capture) {
            const { t } = app;
            await app.tap(t('home.earnings'));
            await app.waitForText(t('earnings.noWorkers.title'));
            await capture('no-workers');
            await app.tap(t('common.back'));
            await app.tap(t('home.payday'));
            await app.waitForText(t('earnings.payroll.empty.title'));
            await capture('payroll');
            await showReadError(app, () => choosePeriod(app, 'lastWeek'));
            await capture('read-error');
        },
    },
];
