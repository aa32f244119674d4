import { createTestAdapters } from '../../../test/support/createLedger';
import { trackSystemUi } from './systemUi';

it.each([
    ['documentPicker', 'pickFile'],
    ['locationSource', 'getCurrentLocation'],
    ['shareSheet', 'shareFiles'],
    ['shareSheet', 'shareText'],
])('reports a pending %s.%s', (adapterName, methodName) => {
    const adapters = createTestAdapters();
    jest.spyOn(adapters[adapterName], methodName).mockReturnValue(new Promise(() => {}));
    const { trackedAdapters, consumeSystemUiCall } = trackSystemUi(adapters);

    trackedAdapters[adapterName][methodName]();

    expect(consumeSystemUiCall()).toBe(true);
});

it('reports no call after it has failed', async () => {
    const adapters = createTestAdapters();
    adapters.biometrics.mode = 'lockedOut';
    const { trackedAdapters, consumeSystemUiCall } = trackSystemUi(adapters);

    await expect(trackedAdapters.biometrics.authenticate()).rejects.toThrow('too many attempts');

    expect(consumeSystemUiCall()).toBe(false);
});
