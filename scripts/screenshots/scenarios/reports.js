const startsWith = (text) => new RegExp(`^${text}`);

async function chooseOption(app, label, optionName) {
    await app.tap(startsWith(`${label}:`));
    await app.tap(startsWith(optionName));
}

/** Holds each PDF until the returned function is called, so that the progress stays on screen. */
async function holdPdfRenderer({ page }) {
    await page.evaluate(() => {
        const release = new Promise((resolve) => {
            window.releasePdf = resolve;
        });
        window.previewAdapters.pdfRenderer.writePdf = () => {
            window.isPdfHeld = true;
            return release;
        };
    });
    return () => page.evaluate(() => window.releasePdf());
}

export default [
    {
        name: 'reports-sample',
        data: 'sample',
        async run(app, capture) {
            const { t } = app;
            await app.tap(t('home.reports'));
            await capture('start');
            await app.tap(t('terms.period.lastMonth'));
            await chooseOption(app, t('common.site'), 'Çamlık');
            await capture('filtered');
            await app.setMode('pdfRenderer', 'timeout');
            await app.tap(t('reports.generate'));
            await app.waitForText(t('errors.PDF_CONVERSION_TIMEOUT'));
            await capture('timeout');
            await app.tap(t('reports.types.cashBook.name'));
            await app.tap(t('reports.formats.xlsx'));
            await app.setMode('fileStore', 'diskFull');
            await app.tap(t('reports.generate'));
            await app.waitForText(t('errors.DISK_FULL'));
            await capture('disk-full');
            await app.tap(t('reports.types.workerStatement.name'));
            await capture('no-worker');
            await app.tap(startsWith(`${t('common.period')}:`));
            await capture('period');
            await app.tap(t('terms.period.allDates'));
            await app.tap(t('reports.types.fullData.name'));
            await chooseOption(app, t('common.site'), t('common.allSites'));
            await app.tap(t('reports.formats.pdf'));
            await capture('split');
            const releasePdf = await holdPdfRenderer(app);
            await app.tap(t('reports.generate'));
            await app.page.waitForFunction(() => window.isPdfHeld);
            await capture('progress');
            await app.tap(t('common.cancel'));
            await releasePdf();
            await app.setMode('ledgerFile', 'readError');
            await app.tap(t('reports.types.siteCost.name'));
            await capture('load-failed');
        },
    },
    {
        name: 'reports-statement',
        data: 'extreme',
        async run(app, capture) {
            const { t } = app;
            await app.tap(startsWith(t('home.workers')));
            await app.tap(/Cem Öztürk/);
            await app.tap(t('reports.sheet.title'));
            await capture('sheet');
            await app.setMode('fileStore', 'diskFull');
            await app.tap(t('reports.formats.pdf'));
            await app.waitForText(t('errors.DISK_FULL'));
            await capture('disk-full');
            await chooseOption(app, t('common.period'), t('terms.period.lastYear'));
            await app.tap(t('reports.formats.text'));
            await app.waitForText(t('errors.NOTHING_TO_EXPORT'));
            await capture('nothing');
        },
    },
    {
        name: 'reports-empty',
        async run(app, capture) {
            await app.tap(app.t('home.reports'));
            await capture('nothing');
        },
    },
];
