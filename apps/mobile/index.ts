import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { deviceServices } from './src/device';

registerRootComponent(() => createElement(App, { services: deviceServices }));
