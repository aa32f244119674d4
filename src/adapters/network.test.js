import { addCleanup } from '../../test/support/cleanups';

/** netinfo keeps the first state that it reads, so each test loads the modules afresh. */
function loadNetwork(getCurrentState) {
    jest.resetModules();
    require('react-native').NativeModules.RNCNetInfo = {
        configure: jest.fn(),
        addListener: jest.fn(),
        removeListeners: jest.fn(),
        getCurrentState,
    };
    const fetchSpy = jest.spyOn(global, 'fetch').mockReturnValue(new Promise(() => {}));
    addCleanup(() => fetchSpy.mockRestore());
    return { network: require('./network').network, fetchSpy };
}

it.each([
    [false, true],
    [true, false],
    [null, false],
])('with isConnected=%s, reports offline as %s', async (isConnected, expected) => {
    const { network } = loadNetwork(async () => ({ type: 'unknown', isConnected }));

    expect(await network.checkOffline()).toBe(expected);
});

it('sends no reachability request', async () => {
    const { network, fetchSpy } = loadNetwork(async () => ({ type: 'wifi', isConnected: true }));

    await network.checkOffline();

    expect(fetchSpy).not.toHaveBeenCalled();
});
