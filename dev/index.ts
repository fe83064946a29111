import { Platform } from 'react-native';
import { registerApp } from '../src/registerApp';
import { deviceServices } from '../src/services/deviceServices';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileTransfer } from './browserFileTransfer';
import { createScenarioStorage } from './scenarios';

const isBrowser = Platform.OS === 'web';

const services = isBrowser
  ? {
      ...deviceServices,
      DateTimePicker: BrowserDateTimePicker,
      fileTransfer: browserFileTransfer,
      // Browsers log an error for a vibration that does not follow a tap.
      playHaptic: () => undefined,
    }
  : deviceServices;

const urlScenarioName = isBrowser ? new URLSearchParams(location.search).get('scenario') : null;
const scenarioName = urlScenarioName ?? process.env.EXPO_PUBLIC_SCENARIO;

registerApp(
  scenarioName
    ? { ...services, storage: createScenarioStorage(scenarioName, new Date()) }
    : services,
);
