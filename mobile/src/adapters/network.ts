import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkService } from '@/shared/services';

export const deviceNetwork: NetworkService = {
  onConnectivityChange(listener) {
    // The reachability test would poll a third party's server.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener((state) => listener(state.isConnected !== false));
  },
};
