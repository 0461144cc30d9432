import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Network } from '@/lib/device';

// Its own reachability check would call a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

const isOnline = (state: NetInfoState) => state.isConnected !== false;

export const network: Network = {
  seemsOnline: async () => isOnline(await NetInfo.fetch()),
  onChange: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
};
