import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { deviceClock } from './deviceClock';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceFileTransfer } from './deviceFileTransfer';
import { playDeviceHaptic } from './deviceHaptics';
import type { Services } from './services';

export const deviceServices: Services = {
  storage: AsyncStorage,
  clock: deviceClock,
  random: Math.random,
  createId: randomUUID,
  playHaptic: playDeviceHaptic,
  // Both calls reject on Android once the activity is destroyed, when no screen is left to keep on.
  keepAwake: {
    activate: (tag) => void activateKeepAwakeAsync(tag).catch(() => undefined),
    deactivate: (tag) => void deactivateKeepAwake(tag).catch(() => undefined),
  },
  fileTransfer: deviceFileTransfer,
  DateTimePicker: DeviceDateTimePicker,
};
