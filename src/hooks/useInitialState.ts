import { useState } from 'react';
import { useAppContext } from '../context/AppContext';
import type { AppState } from '../store/appState';

/** Derives a value from the store once, at mount. Later store changes cause no render. */
export function useInitialState<T>(deriveValue: (state: AppState) => T): T {
  const { store } = useAppContext();
  const [value] = useState(() => deriveValue(store.getState()));
  return value;
}
