import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/core/services/createDeviceServices';

const services = createDeviceServices(Constants.expoConfig?.extra?.apiUrl);

registerRootComponent(() => createElement(App, { services }));
