import NetInfo from '@react-native-community/netinfo';

// NetInfo's own reachability test would poll a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isConnected)` now and on each change. An unknown state (null) counts as connected. */
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
