import { act, screen } from '@testing-library/react-native';

import { createLedgerWithWorker, createSite, createWorker } from '../support/createLedger';
import { deliverNotifications } from '../support/reminders';
import { pickDate, renderApp, tap, typeText } from '../support/renderApp';

it('fires an attendance reminder set 1 minute ahead, which opens Daily attendance', async () => {
    const ledger = await createLedgerWithWorker();
    const { adapters, services } = ledger;
    const site = await createSite(services, { name: 'Gebze' });
    await createWorker(services, { name: 'Cem', defaultSiteId: site.id });
    await renderApp(ledger);

    await tap('Reminders');
    await tap('Add reminder');
    await typeText('Title', 'Morning attendance');
    await pickDate(/^Time:/, '2027-04-06T08:13');
    await tap(/^Site:/);
    await tap('Gebze');
    adapters.clock.setNow('2027-04-06T08:12');
    await tap('Save');
    const notificationId = await act(() => deliverNotifications(adapters, '2027-04-06T08:13'));

    expect(adapters.notifier.displayed.get(notificationId).title).toBe('Morning attendance');
    await act(() => adapters.notifier.pressNotification(notificationId));
    expect(await screen.findByRole('radio', { name: 'Cem: Full' })).toBeOnTheScreen();
});
