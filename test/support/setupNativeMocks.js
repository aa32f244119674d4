// Native measurements, which Jest has no screen to take.

jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

// The module that FlashList's own jestSetup mocks, with a viewport that holds 40 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const createMeasurement = (height) => () => ({ x: 0, y: 0, width: 390, height });
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: createMeasurement(2400),
        measureFirstChildLayout: createMeasurement(2400),
        measureItemLayout: createMeasurement(60),
    };
});
