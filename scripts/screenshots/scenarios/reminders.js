import { setAppState } from '../../../test/e2e/support/setAppState';

async function setNotifierMode(app, mode) {
    await app.setMode('notifier', mode);
    await setAppState(app, 'active');
}

function setClock({ page }, time) {
    return page.evaluate((now) => window.previewAdapters.clock.setNow(now), time);
}

export default [
    {
        name: 'reminders-new',
        async run(app, capture) {
            const { t } = app;
            await app.tap(t('home.reminders'));
            await capture('empty');
            await app.tap(t('reminders.add'));
            await capture('form');
            await app.tap(t('common.save'));
            await capture('no-title');
            await app.typeText(t('reminders.form.title'), 'Beton siparişi');
            await app.pickDate(new RegExp(`^${t('common.date')}:`), '2027-03-31');
            await app.tap(t('common.save'));
            await capture('time-passed');
            await app.pickDate(new RegExp(`^${t('reminders.form.time')}:`), '16:30');
            await app.tap(t('reminders.repeat.monthly'));
            await capture('monthly');
            await app.tap(t('reminders.repeat.none'));
            await app.pickDate(new RegExp(`^${t('common.date')}:`), '2027-04-06');
            await app.tap(t('common.save'));
            await capture('saved');
            await setClock(app, '2027-04-06T16:30');
            await app.tap(t('reminders.closeBanner'));
            await app.tap(t('reminders.dismiss', { title: 'Beton siparişi' }));
            await capture('past');
            await app.setMode('ledgerFile', 'readError');
            await setAppState(app, 'active');
            await capture('read-error');
        },
    },
    ...['sample', 'extreme'].map((data) => ({
        name: `reminders-${data}`,
        data,
        async run(app, capture) {
            const { t } = app;
            await app.findControl(/^Pay the crew/).scrollIntoViewIfNeeded();
            await capture('home-upcoming');
            await setClock(app, '2027-04-06T17:30');
            await app.findControl(t('reminders.closeBanner')).waitFor();
            await capture('banner');
            await app.tap(t('reminders.closeBanner'));
            await capture('home-due');
            await app.tap(t('home.reminders'));
            await app.tap(new RegExp(`^${t('reminders.switchLabel', { title: 'Mid-month' })}`));
            await capture('list');
            for (const mode of ['denied', 'inexact', 'failing']) {
                await setNotifierMode(app, mode);
                await capture(mode);
            }
            await setNotifierMode(app, 'granted');
            await app.tap(/^Evening attendance/);
            await app.findControl(t('reminders.form.delete')).scrollIntoViewIfNeeded();
            await capture('edit');
            await app.tap(t('reminders.form.delete'));
            await capture('delete');
        },
    })),
];
