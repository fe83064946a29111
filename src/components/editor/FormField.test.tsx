import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { advanceTime } from '../../../test/device';
import { press, renderApp, typeText } from '../../../test/renderApp';

const { scrollTo } = ScrollView.prototype;

/** Lays out the field that contains the input `label`. Every other field is at the top. */
function mockFieldLayout(label, top, height) {
  View.prototype.measureLayout.mockImplementation(function (_content, onMeasure) {
    const isMatch = this.props.children.props?.label === label;
    onMeasure(0, isMatch ? top : 0, 280, isMatch ? height : 0);
  });
}

async function setViewportHeight(height) {
  const scrollView = screen.container.queryAll(({ type }) => type === 'RCTScrollView').at(-1);
  await fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(async () => {
  await renderApp();
  await press('New plan');
  await setViewportHeight(600);
  scrollTo.mockClear();
});

test('scrolls to the first of two errors after a failed Save', async () => {
  mockFieldLayout('My goal', 300, 120);
  await typeText('Note', 'a'.repeat(201));
  await press('Save plan');
  await advanceTime(1);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 292, animated: true });
});

test('reveals the focused field when the keyboard shrinks the viewport', async () => {
  mockFieldLayout('Note', 450, 120);
  await fireEvent(screen.getByLabelText('Note'), 'focus');
  await setViewportHeight(300);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 278, animated: true });
});

test('reveals the focused field again when its error makes it taller', async () => {
  await fireEvent(screen.getByLabelText('Note'), 'focus');
  mockFieldLayout('Note', 470, 146);
  await fireEvent(screen.getByLabelText('Note'), 'layout');
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 24, animated: true });
});

test('does not scroll to a field that has lost the focus', async () => {
  await fireEvent(screen.getByLabelText('Note'), 'focus');
  await fireEvent(screen.getByLabelText('Note'), 'blur');
  scrollTo.mockClear();
  await setViewportHeight(300);
  expect(scrollTo).not.toHaveBeenCalled();
});

test('limits a multiline input to half of the viewport', async () => {
  await setViewportHeight(150);
  expect(screen.getByLabelText('Note')).toHaveStyle({ minHeight: 75, maxHeight: 75 });
});
