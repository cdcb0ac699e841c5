import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/core/services/createDeviceServices';
import { createDeviceSpeech } from '@/core/services/speech';

const services = {
  ...createDeviceServices(Constants.expoConfig?.extra?.apiUrl),
  speech: createDeviceSpeech(),
};

registerRootComponent(() => createElement(App, { services }));
