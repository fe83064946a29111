import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { App } from './App';
import type { Services } from './services/services';
import { colors } from './theme/colors';

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  void setBackgroundColorAsync(colors.screenBackground);
  registerRootComponent(() => <App services={services} />);
}
