import NetInfo from '@react-native-community/netinfo';

export function watchConnection(onChange: (online: boolean) => void) {
  // NetInfo's own probe would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
