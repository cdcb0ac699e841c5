import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { createDevelopmentServices } from './createDevelopmentServices';

const services = createDevelopmentServices();

registerRootComponent(() => createElement(App, { services }));
