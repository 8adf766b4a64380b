import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createDeviceServices } from '@/src/context/deviceServices';

import { createPreviewServices } from './previewServices';

// The dev server also serves static/, so a phone that reaches it can stream the videos.
const services =
  Platform.OS === 'web'
    ? createPreviewServices()
    : createDeviceServices(`http://${Constants.expoConfig?.hostUri}/videos`);

registerRootComponent(() => <App services={services} />);
