import { deviceServices } from '@plotling/mobile/src/device';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { DevApp } from '../app/DevApp';

registerRootComponent(() =>
  createElement(DevApp, { services: deviceServices, usesDevServer: true }),
);
