export default [
    {
        name: 'sites-form',
        async run(app, capture) {
            const { t } = app;
            await app.tap(t('home.firstSite.title'));
            await app.tap(t('common.save'));
            await capture('invalid');
            await app.typeText(t('sites.form.name'), 'Çamlık');
            await app.pickDate(new RegExp(`^${t('sites.form.endDate')}:`), '2027-12-31');
            await capture('filled');
            await app.tap(t('common.back'));
            await capture('discard');
            await app.tap(t('common.discard.cancel'));
            await app.setMode('ledgerFile', 'diskFull');
            await app.tap(t('common.save'));
            await capture('disk-full');
            await app.setMode('ledgerFile', 'working');
            await app.tap(t('common.save'));
            await capture('saved');
        },
    },
];
