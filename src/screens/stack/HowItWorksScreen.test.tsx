import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { press, renderApp } from '../../../test/renderApp';

const PAGE_WIDTH = Dimensions.get('window').width;

async function swipeToStep(stepIndex) {
  const nativeEvent = { contentOffset: { x: stepIndex * PAGE_WIDTH } };
  await fireEvent.scroll(screen.getByTestId('tour-pager'), { nativeEvent });
}

beforeEach(async () => {
  await renderApp();
  await press(/^How Floodlit works/);
});

test('exposes only the current step to screen readers', async () => {
  await swipeToStep(1);
  expect(screen.getByRole('heading', { name: 'Focus, then warm up' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Plan the match' })).toBeNull();
});

test.each([
  ['Next', 3],
  ['Previous', 1],
])('%s scrolls from step index 2 to %i', async (label, expectedIndex) => {
  await swipeToStep(2);
  await press(label);
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    x: expectedIndex * PAGE_WIDTH,
    animated: true,
  });
});

test('returns to Home from the last step', async () => {
  await swipeToStep(4);
  await press('Done');
  expect(screen.getByText('No match planned')).toBeOnTheScreen();
});
