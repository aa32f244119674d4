import { startFlow } from './support/startFlow';

// The map opens at 39° N, 34° E and zoom 5, where 256 dp are 11.25° of longitude.
async function openMap() {
    const app = await startFlow();
    await app.tap('Create your first site');
    await app.tap(/^Location:/);
    const map = app.page.getByRole('img', { name: 'Map' });
    await map.locator('img').first().waitFor({ state: 'attached' });
    return { app, map, box: await map.boundingBox() };
}

async function confirmLongitude(app) {
    await app.tap('Use this point');
    const text = await app.findControl(/^Location:/).textContent();
    return Number(text.match(/([\d.]+)° E/)[1]);
}

it('picks a point to the west after a drag to the right', async () => {
    const { app, box } = await openMap();
    const { mouse } = app.page;

    await mouse.move(box.x + 60, box.y + 100);
    await mouse.down();
    await mouse.move(box.x + 60 + 128, box.y + 100, { steps: 32 });
    await mouse.up();

    // The first few dp of a drag only activate the gesture.
    expect(Math.abs((await confirmLongitude(app)) - (34 - 5.625))).toBeLessThan(1);
});

it('picks a tapped point', async () => {
    const { app, map, box } = await openMap();

    await map.click({ position: { x: box.width / 2 + 128, y: box.height / 2 } });

    expect(await confirmLongitude(app)).toBeCloseTo(34 + 5.625, 1);
});
