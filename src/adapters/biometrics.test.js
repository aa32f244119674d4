import { NativeModules } from 'react-native';

const nativeModule = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };
NativeModules.ReactNativeBiometrics = nativeModule;
// The library reads its native module while it loads.
const { biometrics } = require('./biometrics');

const LABELS = { message: 'Confirm', cancelLabel: 'Cancel', passcodeLabel: 'Use passcode' };

it.each([true, false])('reports a credential when available=%s', async (available) => {
    nativeModule.isSensorAvailable.mockResolvedValue({ available });

    expect(await biometrics.hasCredential()).toBe(available);
});

it('allows the passcode in a prompt with the given labels', async () => {
    nativeModule.simplePrompt.mockResolvedValue({ success: true });

    await biometrics.authenticate(LABELS);

    expect(nativeModule.simplePrompt).toHaveBeenLastCalledWith({
        allowDeviceCredentials: true,
        promptMessage: 'Confirm',
        cancelButtonText: 'Cancel',
        fallbackPromptMessage: 'Use passcode',
    });
});

it('resolves true after a successful prompt', async () => {
    nativeModule.simplePrompt.mockResolvedValue({ success: true });

    expect(await biometrics.authenticate(LABELS)).toBe(true);
});

it('resolves false when the user cancels', async () => {
    nativeModule.simplePrompt.mockResolvedValue({ success: false, error: 'User cancellation' });

    expect(await biometrics.authenticate(LABELS)).toBe(false);
});

it('rejects on a lockout', async () => {
    nativeModule.simplePrompt.mockRejectedValue(new Error('Too many attempts'));

    await expect(biometrics.authenticate(LABELS)).rejects.toThrow('Too many attempts');
});
