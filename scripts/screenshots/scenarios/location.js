async function dragMap(app, offsetX, offsetY) {
    const box = await app.page.getByRole('img', { name: app.t('location.map') }).boundingBox();
    const [x, y] = [box.x + box.width / 3, box.y + box.height / 3];
    await app.page.mouse.move(x, y);
    await app.page.mouse.down();
    await app.page.mouse.move(x + offsetX, y + offsetY, { steps: 20 });
    await app.page.mouse.up();
}

export default [
    {
        name: 'location',
        async run(app, capture) {
            const { t } = app;
            const fieldName = new RegExp(`^${t('location.label')}:`);
            await app.tap(t('home.firstSite.title'));
            await capture('empty');
            await app.tap(fieldName);
            await capture('map');
            await dragMap(app, 130, 70);
            await app.tap(t('location.zoomIn'));
            await app.tap(t('location.zoomIn'));
            await capture('map-dragged');
            await app.tap(t('location.skip'));

            for (const mode of ['denied', 'unavailable', 'timeout']) {
                await app.setMode('locationSource', mode);
                await app.tap(t('location.useCurrent'));
                await capture(`gps-${mode}`);
                await app.tap(t('location.skip'));
            }

            await app.setMode('locationSource', 'granted');
            await app.tap(t('location.useCurrent'));
            await capture('chosen');
            await app.tap(fieldName);
            await capture('map-chosen');
            await app.tap(t('location.zoomIn'));
            await capture('map-max-zoom');
            for (let zoom = 10; zoom > 3; zoom -= 1) {
                await app.tap(t('location.zoomOut'));
            }
            await capture('map-world');
        },
    },
];
