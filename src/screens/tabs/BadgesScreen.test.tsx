import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildFocusSession, buildList, buildPlan, buildWarmupRun } from '../../../test/builders';
import { advanceTime, pressAndroidBack } from '../../../test/device';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { openTab, press, pressInSheet, renderApp } from '../../../test/renderApp';
import { serializeCollections } from '../../../test/serializeCollections';

const FIRST_WHISTLE_UNLOCK = { badgeId: 'firstWhistle', unlockedAt: '2026-09-12T10:00:00.000Z' };
const FIRST_WHISTLE_CARD = 'First Whistle, 12 Sep 2026, unlocked';

async function openBadges(collections, serviceOverrides) {
  await renderApp(collections, serviceOverrides);
  await openTab('Badges');
}

function getCard(name) {
  return screen.getByRole('button', { name });
}

describe('grid', () => {
  test('starts with all seven badges locked', async () => {
    await openBadges();
    expect(screen.getAllByRole('button', { name: /, locked$/ })).toHaveLength(7);
  });

  test('shows the progress of a locked badge', async () => {
    await openBadges({ warmupRuns: buildList(9, () => buildWarmupRun()) });
    expect(getCard('Routine Machine, 9 of 10 warm-ups, locked')).toBeOnTheScreen();
  });

  test('shows the score that Locked In lacks after five sessions', async () => {
    await openBadges({ focusSessions: buildList(5, () => buildFocusSession({ calmAfter: 5 })) });
    expect(getCard('Locked In, 60 of 70 focus score, locked')).toBeOnTheScreen();
  });

  test('keeps a badge unlocked when its records are deleted', async () => {
    await openBadges({ badgeUnlocks: [FIRST_WHISTLE_UNLOCK] });
    expect(getCard(FIRST_WHISTLE_CARD)).toBeOnTheScreen();
  });

  test('explains an earned badge whose unlock could not be stored', async () => {
    const storage = createMemoryStorage(serializeCollections({ plans: [buildPlan()] }));
    storage.rejectWrites();
    await openBadges({}, { storage });
    expect(getCard('First Whistle, Unlocks on your next save, locked')).toBeOnTheScreen();
  });
});

describe('detail sheet', () => {
  test('shows the condition and the unlock date', async () => {
    await openBadges({ badgeUnlocks: [FIRST_WHISTLE_UNLOCK] });
    await press(FIRST_WHISTLE_CARD);
    expect(screen.getByText('Save a match plan')).toBeOnTheScreen();
    expect(screen.getByText('Unlocked 12 Sep 2026')).toBeOnTheScreen();
  });

  test('opens from the newest badge on Home', async () => {
    await renderApp({ plans: [buildPlan()], badgeUnlocks: [FIRST_WHISTLE_UNLOCK] });
    await press(/^Newest badge/);
    expect(screen.getByText('Unlocked 12 Sep 2026')).toBeOnTheScreen();
  });

  test('closes on Android back and stays on Badges', async () => {
    await openBadges({ badgeUnlocks: [FIRST_WHISTLE_UNLOCK] });
    await press(FIRST_WHISTLE_CARD);
    await pressAndroidBack();
    await advanceTime(200);
    expect(screen.queryByText('Save a match plan')).toBeNull();
    expect(screen.getByText('1 of 7 unlocked')).toBeOnTheScreen();
  });

  test('leads from a locked badge to the activity that earns it', async () => {
    await openBadges();
    await press('Spot Kick, 0 of 10 scored, locked');
    await pressInSheet('Take penalties');
    expect(screen.getByRole('button', { name: 'Shoot' })).toBeOnTheScreen();
  });
});

describe('toast', () => {
  const TWO_BADGES = { plans: [buildPlan()], warmupRuns: [buildWarmupRun()] };

  test('shows several unlocks one after another', async () => {
    await renderApp(TWO_BADGES);
    expect(screen.getByRole('alert')).toHaveAccessibleName('Badge unlocked: First Whistle');
    await advanceTime(4000);
    expect(screen.getByRole('alert')).toHaveAccessibleName('Badge unlocked: Warmed Up');
  });

  test('moves to the next unlock when pressed', async () => {
    await renderApp(TWO_BADGES);
    await press('Badge unlocked: First Whistle', 'alert');
    expect(screen.getByRole('alert')).toHaveAccessibleName('Badge unlocked: Warmed Up');
  });

  test('is not repeated at the next launch', async () => {
    const app = await renderApp(TWO_BADGES);
    await app.restart();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    [true, 0],
    [false, 2],
  ])('with Reduce Motion %s, transforms %i views', async (isMotionReduced, expected) => {
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValueOnce(isMotionReduced);
    await renderApp(TWO_BADGES);
    const transformedViews = screen
      .getByRole('alert')
      .queryAll(({ props }) => props.style?.transform !== undefined);
    expect(transformedViews).toHaveLength(expected);
  });
});
