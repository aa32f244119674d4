import { setAppState } from './support/setAppState';
import { startFlow } from './support/startFlow';

it('shows the banner when a reminder’s time comes, with notifications off', async () => {
    const app = await startFlow({ data: 'sample', modes: { notifier: 'denied' } });
    await app.waitForText('Notifications off');

    await app.page.evaluate(() => window.previewAdapters.clock.setNow('2027-04-06T17:29:58'));
    await setAppState(app, 'active');
    await app.findControl('Close reminder').waitFor();

    expect(await app.page.getByRole('alert').last().innerText()).toContain('Evening attendance');
});
