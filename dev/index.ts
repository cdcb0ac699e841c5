import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { createDevelopmentServices } from './createDevelopmentServices';

const services = createDevelopmentServices();

// The debugger console and the screenshot suite set the fakes' results through this global.
Object.assign(globalThis, { rituServices: services });

registerRootComponent(() => createElement(App, { services }));
