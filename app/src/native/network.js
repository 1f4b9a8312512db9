import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo asks a Google server every minute whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  // While the state is unknown, a request is the best way to find out.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
