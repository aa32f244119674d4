import { createLedgerWithWorker, createWorker } from '../../test/support/createLedger';

it.each(['ismail', 'isik', 'ışık', ' IŞIK  ism '])(
    'finds İsmail IŞIK by "%s"',
    async (searchText) => {
        const { services } = await createLedgerWithWorker({ name: 'İsmail IŞIK' });
        await createWorker(services, { name: 'Ali Kaya' });

        expect(await services.workers.searchWorkers({ searchText })).toMatchObject([
            { name: 'İsmail IŞIK' },
        ]);
    },
);

it('stores and finds a name that looks like SQL as text', async () => {
    const name = `O'Neil"); DROP TABLE workers; --`;
    const { services } = await createLedgerWithWorker({ name });

    expect(await services.workers.searchWorkers({ searchText: name })).toMatchObject([{ name }]);
});
