import { act, screen, waitFor } from '@testing-library/react-native';

import {
    addCash,
    createLedger,
    createLedgerWithWorker,
    saveEntry,
    TODAY,
} from '../../../test/support/createLedger';
import { insertExpenses } from '../../../test/support/insertExpenses';
import { findControl, renderApp, tap } from '../../../test/support/renderApp';
import { waitUntilShared } from '../../../test/support/waitUntilShared';

async function openReports(ledger) {
    await renderApp(ledger);
    await tap('Reports');
    return ledger;
}

async function openWithEntry() {
    const ledger = await createLedgerWithWorker();
    await saveEntry(ledger.services, ledger.worker, TODAY);
    return openReports(ledger);
}

async function openLargeCashBook() {
    const ledger = await createLedger();
    await insertExpenses(ledger.context, 5001);
    await openReports(ledger);
    await tap('Cash book');
    await tap('Last month');
    return ledger;
}

/** Holds every PDF until the returned function is called. */
function holdPdfRenderer({ pdfRenderer }) {
    let release;
    const isReleased = new Promise((resolve) => {
        release = resolve;
    });
    const { writePdf } = pdfRenderer;
    const spy = jest.spyOn(pdfRenderer, 'writePdf');
    spy.mockImplementation((...args) => writePdf(...args).then(() => isReleased));
    return async () => {
        await waitFor(() => expect(spy).toHaveBeenCalled());
        await act(async () => release());
    };
}

it('says that an empty period has nothing to export', async () => {
    await openReports(await createLedger());

    expect(await screen.findByText('Nothing to export for this period')).toBeOnTheScreen();
    expect(await findControl('Generate')).toBeDisabled();
});

it('asks for the worker of a statement', async () => {
    await openWithEntry();

    await tap('Worker statement');

    expect(screen.getByText('Choose a worker for the statement.')).toBeOnTheScreen();
    expect(await findControl('Generate')).toBeDisabled();
});

it('shares the report for the chosen site', async () => {
    const { adapters } = await openWithEntry();

    await tap('Site: All sites');
    await tap('Çamlık');
    await tap('Generate');

    expect(await waitUntilShared(adapters)).toMatchObject({
        title: 'Attendance table - Çamlık - April 2027',
        mimeType: 'application/pdf',
    });
});

it('drops the project when another site is chosen', async () => {
    const ledger = await createLedgerWithWorker();
    const { adapters, services, site } = ledger;
    await services.projects.createProject(site.id, { name: 'Block A' });
    await addCash(services, 'expense', 100, { siteId: site.id });
    await openReports(ledger);
    await tap('Site cost');
    await tap('Site: All sites');
    await tap('Çamlık');
    await tap('Project: All projects');
    await tap('Block A');

    await tap('Site: Çamlık');
    await tap('All sites');
    await tap('Generate');

    expect((await waitUntilShared(adapters)).title).toBe('Site cost - All dates');
});

it('shows nothing further when the share sheet is cancelled', async () => {
    const { adapters } = await openWithEntry();
    adapters.shareSheet.mode = 'cancelled';

    await tap('Generate');
    await waitUntilShared(adapters);

    expect(screen.getByText('1 row · 1 file')).toBeOnTheScreen();
});

it('names a full disk as the cause', async () => {
    const { adapters } = await openWithEntry();
    adapters.fileStore.mode = 'diskFull';

    await tap('Generate');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

it('names a PDF timeout as the cause', async () => {
    const { adapters } = await openWithEntry();
    adapters.pdfRenderer.mode = 'timeout';

    await tap('Generate');

    expect(await screen.findByText(/The PDF took too long/)).toBeOnTheScreen();
});

it('says beforehand how many files a large export takes', async () => {
    await openLargeCashBook();

    expect(
        await screen.findByText('5,003 rows · 3 numbered files, shared together'),
    ).toBeOnTheScreen();
});

it('shows the progress of a large export', async () => {
    const { adapters } = await openLargeCashBook();
    const releasePdf = holdPdfRenderer(adapters);

    await tap('Generate');

    expect(await screen.findByText('2,002 of 5,003 rows read')).toBeOnTheScreen();
    expect(screen.getByText('0 of 3 files written')).toBeOnTheScreen();
    await releasePdf();
    await waitUntilShared(adapters);
});

it('shares nothing after Cancel', async () => {
    const { adapters } = await openLargeCashBook();
    const releasePdf = holdPdfRenderer(adapters);
    await tap('Generate');
    await screen.findByText('2,002 of 5,003 rows read');

    await tap('Cancel');
    await releasePdf();

    await waitFor(() => expect(screen.queryByText('Generating the report')).toBeNull());
    expect(screen.queryByText('Not generated')).toBeNull();
    expect(adapters.shareSheet.sharedItems).toEqual([]);
});
