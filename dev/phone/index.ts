import { deviceServices } from '@plotling/mobile/src/device';
import { registerBackgroundRefresh } from '@plotling/mobile/src/device/background-task';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { DevApp } from '../app/DevApp';

registerBackgroundRefresh(deviceServices);
registerRootComponent(() =>
  createElement(DevApp, { services: deviceServices, usesDevServer: true }),
);
