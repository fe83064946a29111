import { screen } from '@testing-library/react-native';
import { buildFocusSession, buildPlan } from '../../../test/builders';
import { press, pressInSheet, renderApp, typeText } from '../../../test/renderApp';

const IMMINENT_PLAN = buildPlan({ kickoffAt: '2027-01-16T12:00:00.000Z', focusCue: 'Head up' });
const LATER_PLAN = buildPlan({ focusCue: 'Pass and move' });

async function openSetup(collections) {
  const app = await renderApp(collections);
  await press('Focus');
  return app;
}

async function startAndStopSession(app) {
  await press('Start');
  await press('Close');
  await pressInSheet('Stop session');
  return app.getStoredRecords('focusSessions').at(-1);
}

test('starts a session with the chosen mode and the trimmed custom cue', async () => {
  const app = await openSetup();
  await press('Confidence', 'radio');
  await typeText('Your cue', '  Be brave ');
  expect(await startAndStopSession(app)).toMatchObject({ mode: 'confidence', cue: 'Be brave' });
});

test('fills the cue from a preset', async () => {
  await openSetup();
  await press('Pick a cue');
  await pressInSheet('Win the first duel', 'radio');
  expect(screen.getByLabelText('Your cue')).toHaveDisplayValue('Win the first duel');
});

test('offers a recent custom cue again', async () => {
  await openSetup({ focusSessions: [buildFocusSession({ cue: 'Be brave' })] });
  await typeText('Your cue', '');
  await press('Pick a cue');
  await pressInSheet('Be brave', 'radio');
  expect(screen.getByLabelText('Your cue')).toHaveDisplayValue('Be brave');
});

test('blocks Start with a blank cue', async () => {
  await openSetup();
  await typeText('Your cue', '   ');
  await press('Start');
  expect(screen.getByText('Pick a cue or write your own')).toBeOnTheScreen();
});

test('keeps a cue of 61 characters and shows its error', async () => {
  await openSetup();
  await typeText('Your cue', 'a'.repeat(61));
  await press('Start');
  expect(screen.getByLabelText('Your cue')).toHaveDisplayValue('a'.repeat(61));
  expect(screen.getByText('61/60')).toBeOnTheScreen();
  expect(screen.getByText('Keep this to 60 characters or fewer')).toBeOnTheScreen();
});

test('links a plan that kicks off within three hours, with its cue', async () => {
  const app = await openSetup({ plans: [IMMINENT_PLAN] });
  expect(await startAndStopSession(app)).toMatchObject({
    planId: IMMINENT_PLAN.id,
    cue: 'Head up',
  });
});

test('does not link a plan that kicks off later', async () => {
  await openSetup({ plans: [LATER_PLAN] });
  expect(screen.getByRole('radio', { name: 'No match' })).toBeChecked();
});

test('preselects the cue of a plan that the player links', async () => {
  await openSetup({ plans: [LATER_PLAN] });
  await press('Northside Rovers · Today 15:00', 'radio');
  expect(screen.getByLabelText('Your cue')).toHaveDisplayValue('Pass and move');
});

test('links the plan of the match screen that opened it, and returns there', async () => {
  const app = await renderApp({ plans: [LATER_PLAN] });
  await press('Open match plan');
  await press('Start focus');
  expect(await startAndStopSession(app)).toMatchObject({ planId: LATER_PLAN.id });
  expect(screen.getByRole('heading', { name: 'Match plan' })).toBeOnTheScreen();
});

test('stores no link after No match', async () => {
  const app = await openSetup({ plans: [IMMINENT_PLAN] });
  await press('No match', 'radio');
  expect(await startAndStopSession(app)).not.toHaveProperty('planId');
});
