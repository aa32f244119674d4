export default [
    {
        name: 'settings',
        async run(app, capture) {
            const { t } = app;
            const tapSetting = (key) => app.tap(new RegExp(`^${t(key)}:`));
            await app.tap(t('home.settings'));
            await capture('top');
            await tapSetting('settings.language');
            await capture('language');
            await app.tap(t('common.close'));
            await tapSetting('settings.currency.title');
            await capture('currency');
            await app.tap(/EUR$/);
            await capture('currency-confirmation');
            await app.tap(t('common.cancel'));
            await tapSetting('settings.multiplier.title');
            await capture('multiplier');
            await app.typeText(t('settings.multiplier.label'), '4');
            await app.tap(t('common.save'));
            await capture('multiplier-invalid');
            await app.tap(t('common.close'));
            await app.tap(t('common.discard.confirm'));
            await app.findControl(t('settings.deleteAll.title')).scrollIntoViewIfNeeded();
            await capture('bottom');
            await app.tap(t('settings.about.title'));
            await capture('about');
            await app.page.getByText('feathericons.com').scrollIntoViewIfNeeded();
            await capture('about-credits');
        },
    },
];
