// The phone's own prompt for a fingerprint, a face or its passcode. Android 10 and older accept
// only a biometric.
import ReactNativeBiometrics from 'react-native-biometrics';

const client = new ReactNativeBiometrics({ allowDeviceCredentials: true });

export const biometrics = {
    /** Resolves false if the phone has nothing that the prompt could accept. */
    hasCredential: async () => (await client.isSensorAvailable()).available,

    /** Resolves false if the user cancels, and rejects on a lockout or a sensor error. */
    async authenticate({ message, cancelLabel, passcodeLabel }) {
        const { success } = await client.simplePrompt({
            promptMessage: message,
            cancelButtonText: cancelLabel,
            fallbackPromptMessage: passcodeLabel,
        });
        return success;
    },
};
