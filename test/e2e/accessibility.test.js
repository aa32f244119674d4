import { findLayoutProblems } from './support/findLayoutProblems';
import { startFlow } from './support/startFlow';

/** The taps from Home to each screen. */
const SCREEN_PATHS = [
    [],
    ['Take attendance', 'Mark all full', 'Ali Arslan: Overtime'],
    ['Month table', /^Ali Arslan · 5 April/],
    ['Add transaction', /^Category:/],
    ['Advance'],
    ['Payday', /^Pay \d+ workers/],
    ['Cash book', 'More actions', /^History/],
    ['Cash book', /^Period:/],
    ['Sites', 'Add site', /Pick on the map/],
    [/^Çamlık Residences/],
    ['Workers', 'Add worker', /^Paste a crew/],
    ['Workers', /^Ali Arslan/, 'Send statement'],
    ['Workers', /^Ali Arslan/, 'Change pay'],
    ['Workers', /^Ali Arslan/, 'Assign or move'],
    ['Workers', /^Ali Arslan/, /^Add bonus/],
    ['Workers', /^Ali Arslan/, /^Settlements/],
    ['Earnings', /^Ali Arslan/, 'Record settlement'],
    ['Reports'],
    ['Analytics'],
    ['Reminders', 'Add reminder'],
    ['Settings', /^Back up/],
    ['Settings', /^Restore a backup/],
    ['Settings', /^Delete all data/],
    ['Settings', /^About/],
];
const RENDER_DELAY_MS = 400;

it('gives every control an accessible name', async () => {
    const app = await startFlow({ data: 'sample' });
    const problems = [];

    for (const path of SCREEN_PATHS) {
        await app.page.reload();
        await app.waitForText('Active sites');
        for (const name of path) {
            problems.push(...(await app.page.evaluate(findLayoutProblems)));
            await app.tap(name);
            await app.page.waitForTimeout(RENDER_DELAY_MS);
        }
        problems.push(...(await app.page.evaluate(findLayoutProblems)));
    }

    expect(problems).toEqual([]);
});

it('reports a control that has no name', async () => {
    const app = await startFlow();
    await app.waitForText('Get started');

    await app.findControl('Settings').evaluate((button) => button.removeAttribute('aria-label'));

    expect(await app.page.evaluate(findLayoutProblems)).toEqual([
        expect.stringContaining('unnamed control'),
    ]);
});
