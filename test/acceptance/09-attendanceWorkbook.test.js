import {
    createLedgerWithWorker,
    createWorker,
    MARCH,
    saveEntry,
    saveFullDays,
} from '../support/createLedger';
import { readTables } from '../support/readExports';
import { renderApp, tap } from '../support/renderApp';
import { waitUntilShared } from '../support/waitUntilShared';

it('shares the attendance table as a workbook with a row a worker and a column a day', async () => {
    const ledger = await createLedgerWithWorker();
    const { adapters, services, site, worker } = ledger;
    const secondWorker = await createWorker(services, { name: 'Veli', defaultSiteId: site.id });
    await saveFullDays(services, worker, MARCH, 31);
    await saveEntry(services, secondWorker, '2027-03-02', { status: 'overtime', overtimeHours: 2 });
    await renderApp(ledger);

    await tap('Reports');
    await tap('Attendance table');
    await tap('Last month');
    await tap('Excel');
    await tap('Generate');

    const { paths, mimeType } = await waitUntilShared(adapters);
    const { headers, rows } = (await readTables(paths[0]))['March 2027'];
    expect(mimeType).toBe('application/vnd.openxmlformats-officedocument.spreadsheetml.sheet');
    expect(headers.filter((header) => /^\d/.test(header))).toHaveLength(31);
    expect(rows).toMatchObject([
        { Name: 'Ali', '1 Mo': 'F', '31 We': 'F', Days: 31, Earnings: 31_000 },
        { Name: 'Veli', '1 Mo': undefined, '2 Tu': 'F+2', Days: 1, Earnings: 1375 },
    ]);
});
