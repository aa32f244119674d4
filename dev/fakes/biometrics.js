// The phone's unlock prompt, which answers at once.

export function createFakeBiometrics() {
    return {
        modes: ['accepted', 'cancelled', 'lockedOut', 'noCredential'],
        mode: 'accepted',
        promptCount: 0,

        async hasCredential() {
            return this.mode !== 'noCredential';
        },

        async authenticate() {
            this.promptCount += 1;
            if (this.mode === 'lockedOut') {
                throw new Error('too many attempts');
            }
            return this.mode === 'accepted';
        },
    };
}
