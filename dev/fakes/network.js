// The connection state.

export function createFakeNetwork() {
    return {
        modes: ['online', 'offline'],
        mode: 'online',

        async checkOffline() {
            return this.mode === 'offline';
        },
    };
}
