import { createContext, use } from 'react';
import type { Services } from '../services/services';
import type { AppStore } from '../store/createAppStore';

export type AppContextValue = AppStore & { services: Services };

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useAppContext requires an AppContext provider');
  return value;
}
