import { NativeModules } from 'react-native';

const POSITION = { coords: { latitude: 40.99, longitude: 29.03, accuracy: 8 }, timestamp: 0 };
const getCurrentPosition = jest.fn();
NativeModules.RNCGeolocation = {
    getCurrentPosition,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
};
const { locationSource } = require('./locationSource');

const succeedRequest = (_options, onSuccess) => onSuccess(POSITION);
const createFailure = (code) => (_options, _onSuccess, onError) =>
    onError({ code, message: `code=${code}` });

beforeEach(() => {
    getCurrentPosition.mockReset();
});

it('returns the coordinates of a fix', async () => {
    getCurrentPosition.mockImplementation(succeedRequest);

    expect(await locationSource.getCurrentLocation()).toEqual({
        latitude: 40.99,
        longitude: 29.03,
    });
});

it('limits the wait and the age of a cached position', async () => {
    getCurrentPosition.mockImplementation(succeedRequest);

    await locationSource.getCurrentLocation();

    expect(getCurrentPosition.mock.calls[0][0]).toMatchObject({
        timeout: 15_000,
        maximumAge: 60_000,
    });
});

it.each([2, 3])('retries without high accuracy after native error %d', async (code) => {
    getCurrentPosition
        .mockImplementationOnce(createFailure(code))
        .mockImplementationOnce(succeedRequest);

    await locationSource.getCurrentLocation();

    const accuracies = getCurrentPosition.mock.calls.map(([options]) => options.enableHighAccuracy);
    expect(accuracies).toEqual([true, false]);
});

it.each([
    [1, 'LOCATION_DENIED'],
    [2, 'LOCATION_UNAVAILABLE'],
    [3, 'LOCATION_TIMEOUT'],
])('rejects native error %d as %s', async (nativeCode, code) => {
    getCurrentPosition.mockImplementation(createFailure(nativeCode));

    await expect(locationSource.getCurrentLocation()).rejects.toMatchObject({ code });
});

it('does not ask again after a denial', async () => {
    getCurrentPosition.mockImplementation(createFailure(1));

    await Promise.allSettled([locationSource.getCurrentLocation()]);

    expect(getCurrentPosition).toHaveBeenCalledTimes(1);
});
