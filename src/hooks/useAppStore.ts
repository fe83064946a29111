import { useStore } from 'zustand';
import { useAppContext } from '../context/AppContext';
import type { Services } from '../services/services';
import type { AppState } from '../store/appState';
import type { AppActions } from '../store/createAppStore';

/** `selector` must return a stable value: select stored arrays and derive with `useMemo`. */
export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useAppContext().store, selector);
}

export function useActions(): AppActions {
  return useAppContext().actions;
}

export function useServices(): Services {
  return useAppContext().services;
}
