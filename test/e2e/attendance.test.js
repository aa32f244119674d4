import { startFlow } from './support/startFlow';

it('takes attendance for 30 workers with 3 exceptions in 6 taps from Home', async () => {
    const app = await startFlow({ data: 'sample' });

    await app.tap('Take attendance');
    await app.waitForText('30 not marked');
    await app.tap('Mark all full');
    await app.tap('Ali Arslan: Overtime');
    await app.tap('Ali Güneş: Half');
    await app.tap('Ali Yıldız: Absent');
    await app.waitForText('27 full · 1 half · 1 overtime · 1 absent');
    await app.tap('Save attendance');

    await app.waitForText('30 workers · marked');
    expect(app.tapCount).toBe(6);
});

it('opens the attendance table on today, with the names in view', async () => {
    const app = await startFlow({ data: 'sample', now: '2027-04-20T08:12' });

    await app.tap('Month table');
    const todayHeader = app.findControl('20 April');
    const name = app.findControl('Ali Arslan');
    await name.waitFor();
    await app.page.waitForFunction(
        ([header, nameCell]) =>
            header.getBoundingClientRect().right <= window.innerWidth &&
            nameCell.getBoundingClientRect().left === 0,
        [await todayHeader.elementHandle(), await name.elementHandle()],
    );

    const nameBox = await name.boundingBox();
    expect((await todayHeader.boundingBox()).x).toBeGreaterThan(nameBox.x + nameBox.width);
});

it('keeps each mark with its worker when the list recycles rows', async () => {
    const app = await startFlow({ data: 'sample' });
    await app.tap('Take attendance');
    await app.tap('Ali Arslan: Overtime');
    await app.typeText('Ali Arslan: Overtime hours', '2,5');

    await app.page.mouse.wheel(0, 10_000);
    await app.findControl(/^Yusuf .*: Full$/).waitFor();
    const checkedCount = await app.page.getByRole('radio', { checked: true }).count();
    await app.page.mouse.wheel(0, -10_000);
    await app.waitForText('8 h + 2.5 h overtime');

    expect(checkedCount).toBe(0);
});
