import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { deviceServices } from './src/device';
import { registerBackgroundRefresh } from './src/device/background-task';

registerBackgroundRefresh(deviceServices);
registerRootComponent(() => createElement(App, { services: deviceServices }));
