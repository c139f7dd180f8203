jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// renderRouter installs this mock, under which ReanimatedSwipeable renders in an endless loop.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
