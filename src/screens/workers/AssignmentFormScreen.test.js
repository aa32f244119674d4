import { createLedgerWithWorker, createSite, TODAY } from '../../../test/support/createLedger';
import { renderApp, tap } from '../../../test/support/renderApp';
import { openWorkerProfile } from '../../../test/support/workerScreens';

async function createLedgerWithTwoSites() {
    const ledger = await createLedgerWithWorker();
    return { ...ledger, otherSite: await createSite(ledger.services, { name: 'Gebze' }) };
}

async function chooseOtherSite(ledger) {
    await openWorkerProfile(ledger);
    await tap('Assign or move');
    await tap(/^Site:/);
    await tap('Gebze');
}

/** Returns the site and project names of the worker's assignments, sorted. */
async function listAssignmentNames({ services, worker }) {
    const assignments = await services.assignments.listCurrentAssignments(worker.id);
    return assignments
        .map(({ siteName, projectName }) => (projectName ? `${siteName}/${projectName}` : siteName))
        .sort();
}

it('moves the worker to another site', async () => {
    const ledger = await createLedgerWithTwoSites();
    await chooseOtherSite(ledger);

    await tap('Save');

    expect(await listAssignmentNames(ledger)).toEqual(['Gebze']);
});

it('adds a second site', async () => {
    const ledger = await createLedgerWithTwoSites();
    await chooseOtherSite(ledger);

    await tap('Work here too');
    await tap('Save');

    expect(await listAssignmentNames(ledger)).toEqual(['Gebze', 'Çamlık']);
});

it('changes the project at one site and keeps the other site', async () => {
    const ledger = await createLedgerWithTwoSites();
    const { services, worker, site, otherSite } = ledger;
    await services.projects.createProject(site.id, { name: 'Block A' });
    await services.assignments.assignWorker(worker.id, {
        siteId: otherSite.id,
        fromDate: TODAY,
        endsOtherAssignments: false,
    });
    await openWorkerProfile(ledger);

    await tap(/^Çamlık/);
    await tap(/^Project:/);
    await tap('Block A');
    await tap('Save');

    expect(await listAssignmentNames(ledger)).toEqual(['Gebze', 'Çamlık/Block A']);
});

it('asks for the worker when it is opened from a site', async () => {
    const ledger = await createLedgerWithTwoSites();
    await renderApp(ledger);
    await tap(/^Gebze/);
    await tap('Assign a worker');

    await tap(/^Worker:/);
    await tap(/^Ali/);
    await tap('Save');

    expect(await listAssignmentNames(ledger)).toEqual(['Gebze']);
});

it('removes the worker from a site', async () => {
    const ledger = await createLedgerWithWorker();
    await openWorkerProfile(ledger);

    await tap('Remove from Çamlık');
    await tap('Remove');

    expect(await listAssignmentNames(ledger)).toEqual([]);
});
