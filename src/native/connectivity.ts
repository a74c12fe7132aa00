import NetInfo from '@react-native-community/netinfo';

// Left alone, the library polls a Google address to test the connection.
NetInfo.configure({reachabilityShouldRun: () => false});

/** An unknown state counts as online: the request itself will tell. */
export const isOnline = async (): Promise<boolean> =>
  (await NetInfo.refresh()).isConnected !== false;
