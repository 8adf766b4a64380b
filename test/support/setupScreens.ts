import AsyncStorage from '@react-native-async-storage/async-storage';

import { resetStores } from './zustandMock';

jest.mock('zustand/vanilla', () => jest.requireActual('./zustandMock'));
jest.mock('expo-video', () => jest.requireActual('./expoVideoMock'));

// expo-router's test library substitutes Reanimated's own mock, which lacks these two functions.
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  clamp: (value: number, min: number, max: number) => Math.min(Math.max(value, min), max),
  useReducedMotion: () => false,
}));

// jest-expo's native module lacks Android's system haptics.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

// These two have no native module under Jest. Tests reach their props through the host element.
jest.mock('expo-gl', () => ({ GLView: 'GLView' }));
jest.mock('react-native-webview', () => ({
  __esModule: true,
  WebView: 'WebView',
  default: 'WebView',
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => jest.requireActual('./listViewport').listViewport,
  measureFirstChildLayout: () => jest.requireActual('./listViewport').listViewport,
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

beforeEach(async () => {
  resetStores();
  await AsyncStorage.clear();
});
