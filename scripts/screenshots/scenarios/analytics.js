import { choosePeriod } from '../choosePeriod';
import { showReadError } from '../steps';

/** Captures the list in `pageCount` steps of 450 dp. */
async function capturePages(app, capture, stateName, pageCount) {
    await app.waitForText(app.t('analytics.siteCost.title'));
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
        await capture(`${stateName}-${pageNumber}`);
        await app.page.mouse.move(180, 330);
        await app.page.mouse.wheel(0, 450);
    }
}

export default [
    ...['sample', 'extreme'].map((data) => ({
        name: `analytics-${data}`,
        data,
        async run(app, capture) {
            await app.tap(app.t('home.analytics'));
            await capturePages(app, capture, 'six-months', 5);
            await choosePeriod(app, 'thisMonth');
            await capturePages(app, capture, 'one-month', 2);
        },
    })),
    {
        name: 'analytics-many-sites',
        data: 'manySites',
        async run(app, capture) {
            await app.tap(app.t('home.analytics'));
            await choosePeriod(app, 'allDates');
            await capturePages(app, capture, 'all-dates', 2);
            await app.page.mouse.wheel(0, 1750);
            await capture('all-dates-lines');
            await choosePeriod(app, 'lastMonth');
            await capturePages(app, capture, 'one-site', 2);
            await choosePeriod(app, 'thisMonth');
            await capturePages(app, capture, 'negative', 2);
            await app.tap(app.t('analytics.monthly.withoutWages'));
            await capture('zeros');
        },
    },
    {
        name: 'analytics-empty',
        async run(app, capture) {
            await app.tap(app.t('home.analytics'));
            await app.waitForText(app.t('analytics.empty.title'));
            await capture('no-records');
            await showReadError(app, () => choosePeriod(app, 'allDates'));
            await capture('read-error');
        },
    },
];
