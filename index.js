// Must be first: libraries read these globals when they are imported.
import './src/device/setUpRuntime';

import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/app/App';
import {createDeviceServices} from './src/device/createDeviceServices';

const services = createDeviceServices();

function Root() {
  return createElement(App, {services});
}

AppRegistry.registerComponent(appName, () => Root);
