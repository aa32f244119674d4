// Each report is reached from the screen that shows its data, and states that screen's totals.
import { screen } from '@testing-library/react-native';

import { getRowAmount } from '../../../test/support/amountRows';
import {
    addCash,
    createLedgerWithWorker,
    createWorker,
    MARCH,
    saveEntry,
    saveFullDays,
    TODAY,
} from '../../../test/support/createLedger';
import { openEarnings } from '../../../test/support/openEarnings';
import { readTables } from '../../../test/support/readExports';
import { renderApp, tap } from '../../../test/support/renderApp';
import { waitUntilShared } from '../../../test/support/waitUntilShared';
import { formatMoney, formatShortMoney } from '../../domain/money';

const MONEY_OPTIONS = { locale: 'en', currency: 'TRY' };
const toMoney = (amount) => formatMoney(Math.round(amount * 100), MONEY_OPTIONS);
const toShortMoney = (amount) => formatShortMoney(Math.round(amount * 100), MONEY_OPTIONS);

async function createBusyLedger() {
    const ledger = await createLedgerWithWorker({ rateMinorUnits: 102_409 });
    const { services, site, worker } = ledger;
    const siteId = site.id;
    const otherWorker = await createWorker(services, { name: 'Veli', defaultSiteId: siteId });
    await saveFullDays(services, worker, MARCH, 5);
    await saveEntry(services, worker, '2027-03-08', { status: 'half' });
    await saveEntry(services, worker, TODAY, { overtimeHours: 2 });
    await saveFullDays(services, otherWorker, MARCH, 3);
    await services.adjustments.addAdjustment({
        workerId: worker.id,
        siteId,
        type: 'bonus',
        amountMinorUnits: 7525,
        date: '2027-03-09',
        reason: 'Night pour',
    });
    await addCash(services, 'advance', 50_050, { workerId: worker.id, date: '2027-03-15' });
    await addCash(services, 'income', 900_010, { siteId });
    await addCash(services, 'expense', 12_345, { siteId });
    await addCash(services, 'expense', 70_000, { siteId, date: '2027-04-20' });
    return ledger;
}

/** Returns all the text on the screen, with `|` between texts. */
function readScreenText() {
    const collectText = (node) =>
        typeof node === 'string' ? [node] : node.children.flatMap(collectText);
    return `|${collectText(screen.root).join('|')}|`;
}

async function readSharedTables({ adapters }) {
    return readTables((await waitUntilShared(adapters)).paths[0]);
}

async function generateWorkbook(ledger) {
    await tap('Excel');
    await tap('Generate');
    return readSharedTables(ledger);
}

it('states the totals of the attendance table', async () => {
    const ledger = await createBusyLedger();
    await renderApp(ledger);
    await tap('Month table');
    await tap('Previous month');
    const screenText = readScreenText();

    await tap('Export table');

    const [total] = (await generateWorkbook(ledger))['March 2027'].totals;
    expect(screenText).toContain(`2 workers · ${total.Days} days · ${toMoney(total.Earnings)}`);
});

it("states a worker's earnings", async () => {
    const ledger = await createBusyLedger();
    await openEarnings(ledger);
    const screenAmounts = ['Wages', 'Advances', 'To pay'].map((title) => getRowAmount(title));

    await tap('Send statement');
    await tap('Excel');

    const { rows, totals } = (await readSharedTables(ledger)).Summary;
    expect([rows[1], rows[3], totals[0]].map((row) => toMoney(row.Amount))).toEqual(screenAmounts);
});

it('states the totals of Payday', async () => {
    const ledger = await createBusyLedger();
    await renderApp(ledger);
    await tap('Payday');
    const screenText = readScreenText();

    await tap('Export payday sheet');

    const [total] = (await generateWorkbook(ledger))['Payday Sheet'].totals;
    expect(screenText).toContain(
        `|${toShortMoney(total.Earned)}|Earned|${toShortMoney(total.Advances)}|Advances|`,
    );
    expect(screenText).toContain(`Pay 2 workers · ${toMoney(total['To pay'])}`);
});

it('states the totals of the cash book', async () => {
    const ledger = await createBusyLedger();
    await renderApp(ledger);
    await tap('Cash book');
    const screenText = readScreenText();

    await tap('More actions');
    await tap(/^Export/);

    const { Balances, Transactions } = await generateWorkbook(ledger);
    const [{ In, Out }] = Transactions.totals;
    const balance = toShortMoney(Balances.rows[1].Balance);
    expect(screenText).toContain(
        `|${toShortMoney(In)}|In|${toShortMoney(Out)}|Out|${balance}|Balance|`,
    );
});

it("states a site's totals", async () => {
    const ledger = await createBusyLedger();
    await renderApp(ledger);
    await tap(/^Çamlık/);
    const screenText = readScreenText();

    await tap('Reports');

    const [total] = (await generateWorkbook(ledger))['By site'].totals;
    const [labour, expenses, income] = [total.Labour, total.Expenses, total.Income].map(
        toShortMoney,
    );
    expect(screenText).toContain(`|${labour}|Labour|${expenses}|Other expenses|${income}|Income|`);
    expect(screenText.replaceAll('|', '')).toContain(`Total cost${toMoney(total['Total cost'])}`);
});

it("sums the full data to the site's labour", async () => {
    const ledger = await createBusyLedger();
    await renderApp(ledger);
    await tap(/^Çamlık/);
    const screenText = readScreenText();

    await tap('Reports');
    await tap('Full data');

    const { Attendance, Adjustments } = await generateWorkbook(ledger);
    const labour = toShortMoney(Attendance.totals[0].Amount + Adjustments.totals[0].Amount);
    expect(screenText).toContain(`|${labour}|Labour|`);
});
