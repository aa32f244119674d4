// March and April of a firm with three sites and 40 workers, in Turkish, from an empty ledger.
// Every expected amount is calculated by hand from the steps, and its comment shows how.
import fs from 'node:fs';

import * as XLSX from 'xlsx';

import { setAppState } from './support/setAppState';
import { startFlow } from './support/startFlow';

const FIRST_NAMES = 'Ali Cem Davut Hasan İsmail Kemal Murat Osman Şükrü Veli'.split(' ');
const PASSPHRASE = 'kırmızı tuğla 42';
const TIMEOUT_MS = 600_000;

// One full day costs 20,000 + 12,000 + 15,000 = 47,000.
const SITES = [
    { name: 'Çamlık', surnames: ['Yıldız', 'Öztürk'], rate: '1000' },
    { name: 'Gebze', surnames: ['Çelik'], rate: '1.200' },
    { name: 'Tuzla', surnames: ['Işık'], rate: '1500 TL' },
];

async function tapAll(app, ...names) {
    for (const name of names) {
        await app.tap(name);
    }
}

/** Waits until the control named `name` shows `text`. A screen reloads after it gains focus. */
function waitForControlText(app, name, text) {
    return app.findControl(name).filter({ hasText: text }).waitFor();
}

/** Taps Save, and waits until the form has closed. */
async function saveForm(app) {
    await app.tap('Kaydet');
    await app.findControl('Kaydet').waitFor({ state: 'detached' });
}

async function setToday(app, date) {
    await setAppState(app, 'background');
    await app.page.evaluate((time) => window.previewAdapters.clock.setNow(time), `${date}T17:00`);
    await setAppState(app, 'active');
}

async function createSitesAndCrews(app) {
    await app.tap('Şantiyeler');
    for (const { name, surnames, rate } of SITES) {
        const crewLines = surnames.flatMap((surname) =>
            FIRST_NAMES.map((firstName) => `${firstName} ${surname} ${rate}`),
        );
        await app.tap('Şantiye ekle');
        await app.typeText('Şantiye adı', name);
        await saveForm(app);
        await tapAll(app, new RegExp(`^${name}`), 'Ekip yapıştır');
        await app.typeText('Ekip listesi', crewLines.join('\n'));
        await tapAll(app, 'Önizle', `${crewLines.length} işçi ekle`);
        await app.waitForText(`Aktif · ${crewLines.length} işçi`);
        await app.tap('Geri');
    }
    await app.tap('Geri');
}

async function enterOpeningCash(app) {
    await app.tap('Kasa açılışını girin');
    await app.typeText('Tutar', '500.000');
    await saveForm(app);
}

async function chooseSite(app, siteName) {
    await tapAll(app, /^Şantiye:/, siteName);
    await app.findControl(`Şantiye: ${siteName}`).waitFor();
}

/** The workers were created after this day, so each save moves their start date. */
async function markLastWeek(app) {
    await app.tap('Puantaj al');
    await app.pickDate(/^Bugün/, '2027-03-05');
    for (const { name } of SITES) {
        await chooseSite(app, name);
        await tapAll(app, 'Herkese tam yaz', 'Puantajı kaydet', 'Tarihi öne al');
        await app.findControl('Geri al').waitFor({ state: 'detached' });
    }
    await app.tap('Geri');
}

/** Marks every site for today. After the first site, Home opens the next unmarked one. */
async function markToday(app, exceptionsBySite = {}) {
    for (const [index, { name }] of SITES.entries()) {
        await app.tap('Puantaj al');
        if (index === 0) {
            await chooseSite(app, name);
        }
        await tapAll(app, 'Herkese tam yaz', ...(exceptionsBySite[name] ?? []), 'Puantajı kaydet');
        await waitForControlText(app, new RegExp(`^${name}`), 'yazıldı');
    }
}

async function markRainDay(app, siteName) {
    await app.tap('Puantaj al');
    await chooseSite(app, siteName);
    await tapAll(app, 'Hava muhalefeti', 'Puantajı kaydet');
    await app.findControl('Puantaj al').waitFor();
}

/** Runs `steps` on a worker's profile, and returns to Home. */
async function withProfile(app, workerName, steps) {
    await tapAll(app, 'İşçiler', new RegExp(`^${workerName}`));
    await steps();
    await tapAll(app, 'Geri', 'Geri');
}

async function moveWorker(app, siteName) {
    await tapAll(app, 'Değiştir ya da ekle', /^Şantiye:/, siteName);
    await saveForm(app);
}

async function addBonus(app, amount) {
    await app.tap('Prim, kesinti ya da götürü iş ekle');
    await app.typeText('Tutar', amount);
    await app.typeText('Açıklama', 'Beton dökümü');
    await saveForm(app);
}

async function addAdvance(app, workerName, amount) {
    await tapAll(app, 'Avans', new RegExp(`^${workerName}`));
    await app.typeText('Tutar', amount);
    await saveForm(app);
}

async function changeRate(app, rate) {
    await app.tap('Ücreti değiştir');
    await app.typeText('Yevmiye tutarı', rate);
    await saveForm(app);
}

async function correctPaidDay(app, dayName, statusName) {
    await tapAll(app, 'Önceki ay', dayName, statusName);
    await app.waitForText('Bu dönem ödendi');
    await app.tap('Hesabı yeniden aç');
    await app.page.getByRole('radio', { name: statusName, checked: true }).waitFor();
    await saveForm(app);
}

async function payCrew(app, expectedLabel) {
    await tapAll(app, 'Maaş günü', expectedLabel, 'Onayla');
    await app.waitForText('Herkesin ödemesi yapıldı');
    await app.tap('Geri');
}

/** Generates the chosen report as a workbook, and returns the values of all its cells. */
async function exportCellValues(app) {
    const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Oluştur')]);
    const { Sheets } = XLSX.read(fs.readFileSync(await download.path()));
    return Object.values(Sheets).flatMap((sheet) =>
        XLSX.utils.sheet_to_json(sheet, { header: 1 }).flat(),
    );
}

async function workThroughMarch(app) {
    await markLastWeek(app);
    await markToday(app, { Çamlık: ['Ali Öztürk: Mesai', 'Ali Yıldız: Yarım'] });
    await setToday(app, '2027-03-15');
    await withProfile(app, 'Ali Yıldız', async () => {
        await moveWorker(app, 'Gebze');
        await addBonus(app, '750');
    });
    await markToday(app);
    await addAdvance(app, 'Ali Öztürk', '1000');
    await addAdvance(app, 'Ali Çelik', '5.000');
    await setToday(app, '2027-03-16');
    await markRainDay(app, 'Gebze');

    // Earned: 3 × 47,000 + 187.50 overtime − 500 half day + 750 bonus = 141,437.50. Less the
    // advance of 1,000, and the 3,600 of Ali Çelik, who still owes 1,400 of his advance.
    await setToday(app, '2027-04-05');
    await payCrew(app, '39 işçiye öde · ₺136.837,50');
}

async function workThroughApril(app) {
    await withProfile(app, 'Ali Öztürk', async () => {
        await changeRate(app, '1.600');
        await correctPaidDay(app, /^15 Mart/, 'Ali Öztürk: Yarım');
        await app.waitForText('Size borçlu');
    });
    await markToday(app);
    await setToday(app, '2027-04-20');
    await markToday(app, { Tuzla: ['Ali Işık: Gelmedi'] });

    // Earned: 2 × 47,600 − 1,500 absence = 93,700. Less the debts from March: 1,400, and the 500
    // of the corrected day, which keeps its old rate.
    await setToday(app, '2027-05-05');
    await payCrew(app, '40 işçiye öde · ₺91.800,00');
}

async function checkHome(app) {
    // 500,000 − 6,000 − 136,837.50 − 91,800
    await waitForControlText(app, /^Kasa bakiyesi/, '₺265.362,50');
    // 2 × 20,000 + 19,000 + 187.50 − 500 − 500 + 2 × 19,600
    await waitForControlText(app, /^Çamlık/, '₺97.387,50');
    // 2 × 12,000 + 3 × 13,000 + 750
    await waitForControlText(app, /^Gebze/, '₺63.750');
    // 5 × 15,000 − 1,500
    await waitForControlText(app, /^Tuzla/, '₺73.500');
}

async function checkReports(app) {
    const expectedValuesByReport = {
        'Puantaj cetveli': 93_700,
        'Ödeme listesi': 91_800,
        // The balance on 30 April: 500,000 − 6,000 − 136,837.50
        'Kasa defteri': 357_162.5,
        'Şantiye maliyeti': 93_700,
        'Tüm veriler': 'Şükrü Işık',
    };
    await tapAll(app, 'Raporlar', 'Geçen ay', 'Excel');
    for (const [reportName, expectedValue] of Object.entries(expectedValuesByReport)) {
        await app.tap(reportName);
        expect(await exportCellValues(app)).toContain(expectedValue);
    }
    await tapAll(app, 'Hesap ekstresi', /^İşçi:/, /^Ali Öztürk/);
    // 2 × 1,600 − 500
    expect(await exportCellValues(app)).toContain(2700);
    await tapAll(app, 'Geri', 'Analiz');
    // The cost of the three sites
    await app.waitForText('₺234.637,50');
    await app.tap('Geri');
}

async function createBackup(app) {
    await app.tap(/^Defterinizi yedekleyin/);
    await app.typeText('Parola', PASSPHRASE);
    await app.typeText('Parola tekrarı', PASSPHRASE);
    await app.tap('Yedek al');
    await app.findControl('Puantaj al').waitFor();
}

async function restoreBackup(app) {
    await tapAll(app, 'Ayarlar', /^Yedekten geri yükle/, 'Yedek dosyasını seç');
    await app.typeText('Parola', PASSPHRASE);
    await tapAll(app, 'Yedeği aç', 'Bu yedeği geri yükle', 'Defteri değiştir');
}

it(
    'keeps every total right through two paydays, the reports and a restore',
    async () => {
        const app = await startFlow({
            locale: 'tr',
            now: '2027-03-08T17:00',
            viewport: { width: 360, height: 640 },
        });
        await createSitesAndCrews(app);
        await enterOpeningCash(app);

        await workThroughMarch(app);
        await workThroughApril(app);

        await checkHome(app);
        await checkReports(app);

        await createBackup(app);
        await addAdvance(app, 'Ali Işık', '362,50');
        await waitForControlText(app, /^Kasa bakiyesi/, '₺265.000,00');
        await restoreBackup(app);

        await checkHome(app);
    },
    TIMEOUT_MS,
);
