import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

const ignoreChanges = (): (() => void) => () => undefined;

/** As `useStore`, but deaf while another screen is on top: the Library must not redraw for each autosave. */
export function useStoreWhileShown<State, Slice>(
  store: StoreApi<State>,
  pick: (state: State) => Slice,
): Slice {
  return useSyncExternalStore(useIsFocused() ? store.subscribe : ignoreChanges, () => pick(store.getState()));
}
