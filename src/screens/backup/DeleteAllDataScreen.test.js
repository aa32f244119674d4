import { screen } from '@testing-library/react-native';

import { createLedgerWithWorker, saveEntry, TODAY } from '../../../test/support/createLedger';
import { findControl, renderApp, tap, typeText } from '../../../test/support/renderApp';
import { getTranslator } from '../../i18n';

async function openDeleteAllData(locale = 'en') {
    const t = getTranslator(locale);
    const ledger = await createLedgerWithWorker({}, { languageTag: locale });
    await saveEntry(ledger.services, ledger.worker, TODAY);
    await renderApp(ledger);
    await tap(t('home.settings'));
    await tap(new RegExp(`^${t('settings.deleteAll.title')}`));
    return t;
}

async function submitWord(t, text) {
    await typeText(t('ledger.typeWord', { word: t('ledger.deleteAll.word') }), text);
    await tap(t('ledger.deleteAll.confirm'));
}

it('shows what is still owed', async () => {
    await openDeleteAllData();

    expect(await screen.findByText('You still owe')).toBeOnTheScreen();
    expect(screen.getByText('₺1,000.00')).toBeOnTheScreen();
});

it('offers a backup first', async () => {
    await openDeleteAllData();

    await tap('Back up first');

    expect(await findControl('Create backup')).toBeOnTheScreen();
});

it.each([
    ['en', ''],
    ['en', 'delet'],
    ['tr', 'DELETE'],
])('refuses in %s the text "%s"', async (locale, text) => {
    const t = await openDeleteAllData(locale);

    await submitWord(t, text);

    expect(screen.getByText(t('errors.TYPED_WORD_DIFFERS'))).toBeOnTheScreen();
});

it.each([
    ['en', 'Delete '],
    ['tr', 'sil'],
    ['tr', 'SIL'],
    ['tr', 'sıl'],
])('returns to first use in %s after the text "%s"', async (locale, text) => {
    const t = await openDeleteAllData(locale);

    await submitWord(t, text);

    expect(await findControl(t('home.firstSite.title'))).toBeOnTheScreen();
});
