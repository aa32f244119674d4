import { screen } from '@testing-library/react-native';

import {
    addCash,
    createLedgerWithWorker,
    saveEntry,
    TODAY,
} from '../../../test/support/createLedger';
import { findControl, renderApp, tap, typeText } from '../../../test/support/renderApp';

async function openSiteDetail(ledger) {
    await renderApp(ledger);
    await tap('Sites');
    await tap(/^Çamlık/);
    return ledger;
}

/** Labour 1000 and an expense of 300 in Roof; an expense of 200 and income 5000 outside it. */
async function createLedgerWithRecords() {
    const ledger = await createLedgerWithWorker();
    const { services, site, worker } = ledger;
    const project = await services.projects.createProject(site.id, { name: 'Roof' });
    await saveEntry(services, worker, TODAY, { projectId: project.id });
    await addCash(services, 'expense', 30_000, { siteId: site.id, projectId: project.id });
    await addCash(services, 'expense', 20_000, { siteId: site.id });
    await addCash(services, 'income', 500_000, { siteId: site.id });
    await addCash(services, 'advance', 10_000, { siteId: site.id, workerId: worker.id });
    return { ...ledger, project };
}

async function requestSiteDeletion() {
    await tap('More actions');
    await tap('Delete site');
}

it('shows labour, other expenses, their total and income, without advances', async () => {
    await openSiteDetail(await createLedgerWithRecords());

    for (const amount of ['₺1,000', '₺500', '₺1,500.00', '₺5,000']) {
        expect(screen.getByText(amount)).toBeOnTheScreen();
    }
});

it('lists the assigned workers', async () => {
    await openSiteDetail(await createLedgerWithWorker());

    expect(await findControl(/Ali/)).toBeOnTheScreen();
});

it('opens the cash book filtered to the site', async () => {
    await openSiteDetail(await createLedgerWithRecords());

    await tap('Cash book');

    expect(await findControl('Site: Çamlık')).toBeOnTheScreen();
});

describe('projects', () => {
    it('shows each project’s headcount and cost, and the remainder', async () => {
        await openSiteDetail(await createLedgerWithRecords());

        expect(await findControl(/^Roof/)).toHaveTextContent(/1 worker₺1,300/);
        expect(screen.getByText('₺200')).toBeOnTheScreen();
    });

    it('adds a project', async () => {
        await openSiteDetail(await createLedgerWithWorker());

        await tap('Add project');
        await typeText('Project name', 'Block A');
        await tap('Save');

        expect(await findControl(/^Block A/)).toBeOnTheScreen();
    });

    it('refuses a name that the site already has', async () => {
        await openSiteDetail(await createLedgerWithRecords());

        await tap('Add project');
        await typeText('Project name', 'roof');
        await tap('Save');

        expect(screen.getByText('This site has a project with this name.')).toBeOnTheScreen();
    });

    it('finishes a project after a confirmation', async () => {
        await openSiteDetail(await createLedgerWithRecords());

        await tap(/^Roof/);
        await tap('Finish project');
        await tap('Finish project');

        expect(await findControl(/^Roof/)).toHaveTextContent(/Finished/);
    });

    async function openFinishedProjectMenu() {
        const ledger = await createLedgerWithRecords();
        await ledger.services.projects.updateProject(ledger.project.id, { status: 'finished' });
        await openSiteDetail(ledger);
        await tap(/^Roof/);
    }

    it('resumes a finished project', async () => {
        await openFinishedProjectMenu();

        await tap('Resume project');

        expect(await findControl(/^Roof/)).not.toHaveTextContent(/Finished/);
    });

    it('renames a project and keeps its status', async () => {
        await openFinishedProjectMenu();

        await tap('Rename project');
        await typeText('Project name', 'Attic');
        await tap('Save');

        expect(await findControl(/^Attic/)).toHaveTextContent(/Finished/);
    });
});

describe('deletion', () => {
    it('deletes a site without records', async () => {
        await openSiteDetail(await createLedgerWithWorker());

        await requestSiteDeletion();
        await tap('Delete');

        expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
    });

    it('offers the archive for a site with records', async () => {
        const { services, site } = await openSiteDetail(await createLedgerWithRecords());

        await requestSiteDeletion();
        await tap('Archive');

        expect(await services.sites.getSite(site.id)).toMatchObject({ status: 'archived' });
    });

    it('takes an archived site out of the archive', async () => {
        const ledger = await createLedgerWithRecords();
        await ledger.services.sites.updateSite(ledger.site.id, { status: 'archived' });
        await openSiteDetail(ledger);

        await tap('Take out of the archive');

        expect(await screen.findByText('Active · 1 worker')).toBeOnTheScreen();
    });
});
