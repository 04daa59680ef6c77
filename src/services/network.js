import NetInfo from '@react-native-community/netinfo';

// Its reachability probe would call Google. Whether our own server answers is known from Firestore.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls back at once, and then on each change. Unknown counts as connected. */
  onChange: (listener) => {
    let last;
    return NetInfo.addEventListener(({ isConnected }) => {
      if (last !== (isConnected !== false)) listener((last = isConnected !== false));
    });
  },
};
