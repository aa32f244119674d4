// The phone's connection state, from netinfo.
import NetInfo from '@react-native-community/netinfo';

// By default, netinfo polls a Google address to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
    /** An unknown state (`isConnected` is null) counts as online, so that a request is tried. */
    checkOffline: async () => (await NetInfo.fetch()).isConnected === false,
};
