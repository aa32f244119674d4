export default [
    {
        name: 'weather',
        data: 'sample',
        modes: { network: 'offline' },
        async run(app, capture) {
            const { t } = app;
            const unavailableMessage = t('errors.WEATHER_UNAVAILABLE');
            async function captureText(text, stateName) {
                await app.page.getByText(text).last().scrollIntoViewIfNeeded();
                await capture(stateName);
            }

            await app.tap(/^Kartal School/);
            await captureText(t('weather.noLocation'), 'strip-no-location');
            await app.tap(t('common.back'));
            await app.tap(/^Çamlık Residences/);
            await captureText(unavailableMessage, 'strip-offline');
            await app.setMode('network', 'online');
            await app.tap(t('common.tryAgain'));
            await captureText(t('weather.credit'), 'strip');
            await app.tap(t('common.back'));

            await app.setMode('network', 'offline');
            await app.tap(t('home.takeAttendance'));
            await captureText(t('weather.credit'), 'day-cached-offline');
            await app.setMode('network', 'online');
            await app.setMode('weatherSource', 'rateLimited');
            await app.tap(t('common.previousDay'));
            await app.tap(t('common.previousDay'));
            await captureText(unavailableMessage, 'day-unavailable');
            await app.setMode('weatherSource', 'pending');
            await app.tap(new RegExp(t('common.tryAgain')));
            await captureText(t('weather.loading'), 'day-loading');
            await app.tap(new RegExp(`^${t('common.site')}:`));
            await app.tap(/^Kartal School/);
            await captureText(t('weather.noLocation'), 'day-no-location');
        },
    },
];
