import {disableNetworkApis} from './disableNetworkApis';
import {installPolyfills} from './installPolyfills';

installPolyfills(globalThis);

// A debug build loads its code from Metro over HTTP and WebSocket.
if (!__DEV__) {
  disableNetworkApis(globalThis);
}
