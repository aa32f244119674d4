import { showReadError } from '../steps';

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
    {
        name: 'sites-empty',
        async run(app, capture) {
            const { t } = app;
            await app.tap(t('home.sites'));
            await capture('list');
            await app.tap(t('sites.list.add'));
            await app.typeText(t('sites.form.name'), 'Çamlık');
            await app.tap(t('common.save'));
            await app.findControl(/^Çamlık/).waitFor();
            await showReadError(app, () => app.tap(/^Çamlık/));
            await capture('read-error');
            await app.setMode('ledgerFile', 'working');
            await app.tap(t('common.tryAgain'));
            await capture('detail-top');
            await app.findControl(t('sites.projects.add')).scrollIntoViewIfNeeded();
            await capture('detail-bottom');
            await app.tap(t('sites.detail.more'));
            await app.tap(t('sites.delete.label'));
            await capture('delete');
        },
    },
    ...['sample', 'extreme'].map((data) => ({
        name: `sites-${data}`,
        data,
        async run(app, capture) {
            const { t } = app;
            await app.tap(t('home.sites'));
            await app.waitForText(t('sites.list.add'));
            await app.tap(/^Çamlık/);
            await capture('detail-top');
            await app.findControl(t('sites.workers.add')).scrollIntoViewIfNeeded();
            await capture('detail-projects');
            await app.tap(/^Block A/);
            await capture('project-menu');
            await app.tap(t('sites.projects.rename'));
            await capture('project-form');
            await app.tap(t('common.close'));
            await app.tap(t('sites.detail.more'));
            await app.tap(t('sites.delete.label'));
            await capture('delete-blocked');
            await app.tap(t('sites.archive.confirm'));
            await app.page.getByText(t('sites.detail.archived')).scrollIntoViewIfNeeded();
            await capture('detail-archived');
            await app.tap(t('common.back'));
            await capture('list');
        },
    })),
];
