import { type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';

// Jest loads this module in place of expo-network.

export const ONLINE_STATE: NetworkState = { isConnected: true, isInternetReachable: true };
export const OFFLINE_STATE: NetworkState = { isConnected: false, isInternetReachable: false };

const listeners = new Set<() => void>();
let networkState = ONLINE_STATE;

function addListener(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Call it inside `act` while a component is mounted. Every test starts with `ONLINE_STATE`. */
export function setNetworkState(state: NetworkState) {
  networkState = state;
  listeners.forEach((listener) => listener());
}

export async function getNetworkStateAsync() {
  return networkState;
}

export function useNetworkState() {
  return useSyncExternalStore(addListener, () => networkState);
}
