const TWO_SITE_WORKER = 'Ali Yıldız';

const matchStart = (text) => new RegExp(`^${text}`);

async function tapStatus({ page, t }, rowIndex, status) {
    const name = t(`terms.attendanceStatus.${status}`);
    await page.getByRole('radiogroup').nth(rowIndex).getByRole('radio', { name }).click();
}

/** Returns the grid's cell of the first worker whose name starts with `workerName`. */
function findCell({ page }, workerName, dayOfMonth) {
    const name = new RegExp(`^${workerName}.* · ${dayOfMonth} `);
    return page.getByRole('button', { name }).first();
}

async function chooseSite(app, siteName) {
    await app.tap(matchStart(`${app.t('common.site')}:`));
    await app.tap(matchStart(siteName));
}

async function captureDailyAttendance(app, capture) {
    const { t, page } = app;
    await app.tap(t('home.takeAttendance'));
    await app.waitForText(t('attendance.daily.addDayNote'));
    await capture('unmarked');
    await app.tap(t('attendance.daily.markAllFull'));
    await tapStatus(app, 1, 'overtime');
    await tapStatus(app, 2, 'half');
    await page.getByText(t('attendance.daily.addDayNote')).scrollIntoViewIfNeeded();
    await capture('marked');
    await page.getByRole('textbox', { name: t('attendance.overtimeHours') }).fill('17');
    await app.tap(t('attendance.daily.save'));
    await capture('rejected');
    await app.tap(t('common.previousDay'));
    await capture('discard');
    await app.tap(t('common.discard.confirm'));
    await app.tap(t('attendance.weatherStoppage'));
    await page.getByText(t('attendance.daily.addDayNote')).click();
    await app.typeText(t('attendance.daily.dayNote'), 'Öğleden sonra sağanak');
    await app.setMode('ledgerFile', 'diskFull');
    await app.tap(t('attendance.daily.save'));
    await app.waitForText(t('errors.DISK_FULL'));
    await capture('disk-full');
    await app.setMode('ledgerFile', 'working');
    await app.tap(t('attendance.daily.save'));
    await app.waitForText(t('attendance.saved'));
    await app.pickDate(matchStart(t('common.yesterday')), '2027-02-10');
    await app.waitForText(t('attendance.locked'));
    await capture('locked');
    await tapStatus(app, 0, 'leave');
    await capture('reopen');
    await app.tap(t('common.cancel'));
    await app.pickDate(matchStart('10 '), '2027-01-29');
    await app.waitForText(t('attendance.daily.startedLater'));
    await capture('started-later');
    await app.tap(t('common.back'));
}

async function captureTable(app, capture) {
    const { t } = app;
    await app.tap(t('home.monthTable'));
    await app.waitForText(t('terms.dayCodeLegend'));
    await capture('table');
    await findCell(app, 'Ali', 5).click();
    await app.waitForText(t('attendance.entry.status'));
    await capture('entry');
    await app.tap(t('attendance.delete.action'));
    await capture('entry-delete');
    await app.tap(t('common.cancel'));
    await app.tap(t('common.back'));
    await findCell(app, 'Ali', 4).click();
    await app.tap(t('common.save'));
    await capture('entry-new');
    await app.tap(t('common.back'));
    await chooseSite(app, 'Gebze');
    await app.tap(t('common.previousMonth'));
    await findCell(app, 'Ali', 19).scrollIntoViewIfNeeded();
    await capture('table-stoppage');
    await chooseSite(app, 'Çamlık');
    await app.tap(t('common.previousMonth'));
    await app.waitForText(t('attendance.table.lockedLegend'));
    await capture('table-locked');
    await findCell(app, 'Ali', 2).click();
    await app.waitForText(t('common.reopen.confirm'));
    await capture('entry-locked');
    await app.tap(t('common.back'));
    await app.tap(t('common.previousMonth'));
    await app.waitForText(t('common.noMatches'));
    await capture('table-no-matches');
    await app.tap(t('common.clearFilters'));
    await app.waitForText(t('attendance.table.empty'));
    await capture('table-empty');
    await app.setMode('ledgerFile', 'readError');
    await app.tap(t('common.nextMonth'));
    await capture('table-read-error');
}

export default [
    {
        name: 'attendance-first-use',
        async run(app, capture) {
            const { t } = app;
            await app.tap(t('home.firstSite.title'));
            await app.typeText(t('sites.form.name'), 'Çamlık');
            await app.tap(t('common.save'));
            await app.tap(/Çamlık/);
            await app.tap(t('home.takeAttendance'));
            await app.waitForText(t('attendance.daily.noCrew.title'));
            await capture('no-crew');
            await app.tap(t('common.back'));
            await app.tap(t('sites.detail.more'));
            await app.tap(new RegExp(t('sites.archive.label')));
            await app.tap(t('sites.archive.confirm'));
            await app.tap(new RegExp(t('sites.detail.attendanceTable')));
            await app.tap(t('common.clearFilters'));
            await app.waitForText(t('attendance.table.empty'));
            await app.tap(t('home.takeAttendance'));
            await app.waitForText(t('attendance.noSite.title'));
            await capture('no-site');
        },
    },
    ...['sample', 'extreme'].map((data) => ({
        name: `attendance-${data}`,
        data,
        async run(app, capture) {
            await captureDailyAttendance(app, capture);
            await captureTable(app, capture);
        },
    })),
    {
        name: 'attendance-two-sites',
        data: 'sample',
        async run(app, capture) {
            const { t } = app;
            await app.tap(t('home.takeAttendance'));
            await app.tap(t('common.previousDay'));
            await chooseSite(app, 'Kartal');
            await app.tap(t('attendance.daily.borrow'));
            await capture('borrow');
            await app.tap(new RegExp(TWO_SITE_WORKER));
            await capture('borrowed');
            await app.tap(`${TWO_SITE_WORKER}: ${t('terms.attendanceStatus.full')}`);
            await capture('extra-day');
            await app.tap(t('attendance.extraDay.halfAtEach'));
            await app.tap(t('attendance.daily.save'));
            await app.waitForText(t('attendance.saved'));
            await app.setMode('ledgerFile', 'readError');
            await app.tap(t('common.previousDay'));
            await capture('read-error');
            await app.setMode('ledgerFile', 'working');
            await app.tap(t('common.back'));
            await app.tap(t('home.monthTable'));
            await capture('table');
            await findCell(app, TWO_SITE_WORKER, 5).click();
            await capture('entry-choice');
        },
    },
];
