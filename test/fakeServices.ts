import { createElement } from 'react';
import { View } from 'react-native';
import { createMemoryStorage } from './memoryStorage';

let idCount = 0;

/** Exposes its props on a view, so that `pickDateTime` can confirm a value. */
function FakeDateTimePicker(props) {
  return createElement(View, { testID: 'date-time-picker', ...props });
}

/** The clock follows `Date`, which Jest's fake timers control. */
export function createFakeServices(overrides = {}) {
  const activeTags = new Set();
  return {
    storage: createMemoryStorage(),
    clock: { getNow: () => new Date(), uses24HourClock: () => true },
    random: () => 0.5,
    createId: () => `id-${(idCount += 1)}`,
    playHaptic: jest.fn(),
    keepAwake: {
      activeTags,
      activate: (tag) => activeTags.add(tag),
      deactivate: (tag) => activeTags.delete(tag),
    },
    fileTransfer: {
      shareText: jest.fn(async () => undefined),
      shareJsonFile: jest.fn(async () => undefined),
      pickFile: jest.fn(async () => null),
      deleteCachedFiles: jest.fn(async () => undefined),
    },
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
  };
}

/** A random source that returns `draws` in order and throws when they run out. */
export function createFixedRandom(draws) {
  const remainingDraws = [...draws];
  return () => {
    if (remainingDraws.length === 0) throw new Error(`random exceeded ${draws.length} draws`);
    return remainingDraws.shift();
  };
}
