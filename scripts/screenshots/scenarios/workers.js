const CREW_LIST = [
    '[06.04.2027 07:40] Hasan Usta: Yeni ekip:',
    '1. Ramazan Tekin 1.250,50 TL',
    '2. Bekir Uçar - kalıpçı - 1400',
    '3. Salih Erdem 0532 123 45 67 1100',
    '4. ALİ YILDIZ 1000',
    '5. Bekir Uçar 1400',
    '6. Nuri Aksoy 1000 1200',
    '7. Yaşar Bulut',
].join('\n');

async function scrollTo(app, name) {
    await app.findControl(name).evaluate((control) => control.scrollIntoView({ block: 'start' }));
}

async function captureProfile(app, capture) {
    const { t } = app;
    await app.tap(/^Cem Öztürk/);
    await app.waitForText(t('workers.month.earned'));
    await capture('profile');
    await app.tap(t('common.previousMonth'));
    await scrollTo(app, t('workers.month.settle'));
    await capture('profile-month');
    await app.tap(t('common.previousMonth'));
    await capture('profile-paid-month');
    await scrollTo(app, t('workers.profile.sendStatement'));
    await capture('profile-transactions');
    await scrollTo(app, t('workers.payTerms.change'));
    await capture('profile-details');
    await app.tap(t('workers.delete.label'));
    await capture('delete-blocked');
    await app.tap(t('common.cancel'));
}

async function captureForms(app, capture) {
    const { t } = app;
    await app.tap(t('workers.assignment.assignOrMove'));
    await app.tap(new RegExp(`^${t('common.site')}:`));
    await app.tap(/^Gebze Warehouse/);
    await capture('assignment');
    await app.tap(t('common.save'));
    await app.tap(t('workers.form.editTitle'));
    await capture('edit');
    await app.tap(t('workers.payTerms.change'));
    await app.typeText(t('workers.payTerms.rate.daily'), '1200');
    await app.pickDate(new RegExp(`^${t('workers.payTerms.appliesFrom')}:`), '2027-04-01');
    await capture('pay-terms');
    await app.tap(t('common.save'));
    await capture('recalculation-offer');
    await app.tap(t('workers.payTerms.recalculate.cancel'));
    await app.tap(t('common.save'));
}

export default [
    {
        name: 'workers-first-use',
        async run(app, capture) {
            const { t } = app;
            await app.tap(t('home.workers'));
            await capture('list');
            await app.tap(t('workers.list.add'));
            await capture('form');
            await app.tap(t('common.save'));
            await capture('form-invalid');
            await app.typeText(t('workers.form.name'), 'Ali Yıldız');
            await app.typeText(t('workers.payTerms.rate.daily'), '1000');
            await app.typeText(t('workers.form.phone'), '0532 123 45 67');
            await app.typeText(t('workers.form.notes'), 'Kalıp ustası');
            await app.typeText(t('workers.form.openingBalance'), '2500');
            await app.tap(t('workers.form.direction.owedByWorker'));
            await capture('form-opening-balance');
            await app.tap(t('common.save'));
            await app.findControl(/^Ali Yıldız/).waitFor();
            await app.tap(t('workers.import.title'));
            await capture('import');
            await app.typeText(t('workers.import.text'), CREW_LIST);
            await app.tap(t('workers.import.preview'));
            await capture('import-preview');
            await app.setMode('ledgerFile', 'diskFull');
            await app.tap(t('workers.import.add', { count: 3 }));
            await app.findControl(/Bekir Uçar/).evaluate((row) => row.scrollIntoView());
            await capture('import-disk-full');
            await app.setMode('ledgerFile', 'working');
            await app.tap(t('workers.import.add', { count: 3 }));
            await app.tap(/^Ali Yıldız/);
            await app.tap(t('workers.deactivate.label'));
            await app.tap(t('workers.deactivate.confirm'));
            await capture('profile-details');
            await app.page.getByText(t('workers.profile.inactiveMessage')).scrollIntoViewIfNeeded();
            await capture('profile-inactive');
            await app.tap(t('common.back'));
            await capture('list-with-inactive');
            await app.typeText(t('workers.list.search'), 'zzz');
            await app.waitForText(t('common.noMatches'));
            await capture('no-matches');
            await app.setMode('ledgerFile', 'readError');
            await app.tap(t('common.clearFilters'));
            await app.waitForText(t('common.loadFailed'));
            await capture('read-error');
        },
    },
    ...['sample', 'extreme'].map((data) => ({
        name: `workers-${data}`,
        data,
        async run(app, capture) {
            await app.tap(app.t('home.workers'));
            await capture('list');
            await app.typeText(app.t('workers.list.search'), 'cem ozturk');
            await app.page.getByText(/^Ali /).first().waitFor({ state: 'detached' });
            await capture('search');
            await captureProfile(app, capture);
            await captureForms(app, capture);
        },
    })),
];
