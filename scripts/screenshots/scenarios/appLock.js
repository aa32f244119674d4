import { setAppState } from '../../../test/e2e/support/setAppState';

export default [
    {
        name: 'app-lock',
        async run(app, capture) {
            const { t } = app;
            await app.tap(t('home.settings'));
            await app.setMode('biometrics', 'noCredential');
            await app.tap(t('appLock.title'));
            await capture('refused');
            await app.setMode('biometrics', 'accepted');
            await app.tap(t('appLock.title'));
            await capture('enabled');
            await app.setMode('biometrics', 'cancelled');
            await setAppState(app, 'background');
            await setAppState(app, 'active');
            await capture('locked');
            await app.setMode('biometrics', 'lockedOut');
            await app.tap(t('appLock.unlock'));
            await capture('locked-out');
            await app.setMode('biometrics', 'noCredential');
            await app.tap(t('appLock.unlock'));
            await capture('no-credential');
            await app.setMode('biometrics', 'accepted');
            await app.tap(t('appLock.unlock'));
            // The cover shows when the app leaves the foreground while the phone's prompt is open.
            await app.page.evaluate(() => {
                window.previewAdapters.biometrics.authenticate = () => new Promise(() => {});
            });
            await app.tap(t('appLock.title'));
            await setAppState(app, 'background');
            await capture('app-switcher-cover');
        },
    },
];
