import { screen } from '@testing-library/react-native';
import { openTab, press, renderApp } from '../../../test/renderApp';

test.each([
  ['form', ['70 × 50%', '80 × 25%', '64 × 25%', '71']],
  ['focus', ['50', '+ 30', '80']],
  ['readiness', ['75', '× 85%', '64']],
])('opens from Progress with a worked example of %s', async (_score, expectedValues) => {
  await renderApp();
  await openTab('Progress');
  await press('How scores are worked out');
  for (const value of expectedValues) expect(screen.getByText(value)).toBeOnTheScreen();
});
