import { TEST_NOW } from './builders';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset's mock never calls `onDismiss`, which iOS does once a modal is hidden.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const ModalMock = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal').default;
  class DismissingModal extends ModalMock {
    componentDidUpdate(previousProps) {
      if (previousProps.visible && !this.props.visible) this.props.onDismiss?.();
    }
  }
  return { __esModule: true, default: DismissingModal };
});

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
});

afterEach(() => {
  jest.clearAllTimers();
});
