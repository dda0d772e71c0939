jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@shopify/react-native-skia/lib/module/skia/NativeSetup', () => ({}));

// expo-router's testing library installs this mock, whose shared values do not survive a render.
// Reanimated's own JavaScript implementation runs under Jest, so tests use that.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
