import NetInfo from '@react-native-community/netinfo';

// NetInfo's own probe would call a third party. The API's replies show reachability instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchNetwork(changed: (connected: boolean) => void): void {
  NetInfo.addEventListener((state) => changed(state.isConnected !== false));
}
