export default [
    {
        name: 'home-first-use',
        async run(app, capture) {
            await app.waitForText(app.t('home.firstSite.title'));
            await capture('prompts');
        },
    },
    ...['sample', 'extreme'].map((data) => ({
        name: `home-${data}`,
        data,
        async run(app, capture) {
            await app.waitForText(app.t('home.activeSites'));
            await capture('top');
            await app.findControl(app.t('home.analytics')).scrollIntoViewIfNeeded();
            await capture('bottom');
        },
    })),
    {
        name: 'home-read-error',
        modes: { ledgerFile: 'readError' },
        async run(app, capture) {
            await app.waitForText(app.t('common.loadFailed'));
            await capture('message');
        },
    },
];
