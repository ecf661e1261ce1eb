import 'react-native-gesture-handler/jestSetup';

// The mock that expo-router's testing library installs lacks exports that sortables calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
