import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { z } from 'zod';

import { App } from '@/App';
import { createDeviceServices } from '@/src/context/deviceServices';

const videoBaseUrl = z.string().parse(Constants.expoConfig?.extra?.videoBaseUrl);
const services = createDeviceServices(videoBaseUrl);

registerRootComponent(() => <App services={services} />);
