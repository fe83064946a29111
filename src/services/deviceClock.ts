import { getCalendars } from 'expo-localization';
import type { Services } from './services';

export const deviceClock: Services['clock'] = {
  getNow: () => new Date(),
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
