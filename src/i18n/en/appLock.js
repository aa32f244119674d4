export default {
    title: 'App lock',
    detail: 'Fingerprint, face or phone passcode',
    turnedOn: 'App lock is on',
    turnedOff: 'App lock is off',
    notChanged: 'App lock not changed',
    prompt: 'Confirm that it is you',
    usePasscode: 'Use passcode',
    lockedTitle: 'Kalfa is locked',
    lockedMessage: 'Unlock with your fingerprint, face or phone passcode.',
    unlock: 'Unlock',
    noCredentialTitle: 'This phone has no screen lock',
    noCredentialMessage:
        'Kalfa has no way to check that it is you. Set a screen lock or fingerprint in the phone’s settings, or turn off the app lock.',
    turnOff: 'Turn off app lock',
    errors: {
        NO_DEVICE_CREDENTIAL:
            'Set a screen lock in the phone’s settings first. Android 10 and older need a fingerprint.',
        AUTHENTICATION_FAILED:
            'The phone could not confirm that it is you. Try again. After many attempts, lock and unlock the phone first.',
    },
};
