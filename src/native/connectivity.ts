import NetInfo from '@react-native-community/netinfo';

// Left alone, the library polls a Google address to test the connection.
NetInfo.configure({reachabilityShouldRun: () => false});

/** An unknown state counts as online: the request itself will tell. */
export const isOnline = async (): Promise<boolean> =>
  (await NetInfo.refresh()).isConnected !== false;

/** The library reports its state on subscribing and on every refresh, so only a change counts. */
export const onReconnect = (listener: () => void): (() => void) => {
  let last: string | undefined;
  return NetInfo.addEventListener(
    ({type, isConnected, isInternetReachable}) => {
      const network = [type, isConnected, isInternetReachable].join();
      if (isConnected && last && last !== network) {
        listener();
      }
      last = network;
    },
  );
};
