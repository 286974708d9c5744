import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { serverAddress } from './serverAddress';

const PROBE_TIMEOUT_MS = 4000;
const PROBE_INTERVAL_MS = 3000;

/** Online means that the API answers, which a network alone does not promise. */
export const useConnection = create(() => ({ isOnline: true }));

let nextProbe: ReturnType<typeof setTimeout> | undefined;

export function reportConnection(isOnline: boolean): void {
  clearTimeout(nextProbe);
  if (!isOnline && focusManager.isFocused())
    nextProbe = setTimeout(probe, PROBE_INTERVAL_MS);
  if (useConnection.getState().isOnline === isOnline) return;
  useConnection.setState({ isOnline });
  onlineManager.setOnline(isOnline);
}

function probe(): void {
  const baseURL = serverAddress();
  if (!baseURL) return;
  axios.get('/health', { baseURL, timeout: PROBE_TIMEOUT_MS }).then(
    // A captive portal answers 200 too, with a page of its own.
    ({ data }) => reportConnection(data?.status === 'ok'),
    () => reportConnection(false)
  );
}

/** Follows the network and the app's place in front. Returns how to stop. */
export function watchConnection(): () => void {
  // NetInfo would otherwise test the network against a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(() => undefined);
  const stopNetwork = NetInfo.addEventListener(probe);
  const appState = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') probe();
  });
  return () => {
    stopNetwork();
    appState.remove();
    clearTimeout(nextProbe);
  };
}
