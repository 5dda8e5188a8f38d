import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Network {
  /** Reports the present state and every change, until the returned function is called. */
  watch(listener: (online: boolean) => void): () => void;
}

export const network: Network = {
  watch(listener) {
    const report = (state: NetworkState) => listener(state.isConnected !== false);
    void getNetworkStateAsync().then(report);
    const subscription = addNetworkStateListener(report);
    return () => subscription.remove();
  },
};
