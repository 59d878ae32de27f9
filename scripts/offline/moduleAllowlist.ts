export type ModuleAllowlist = Record<string, {apiNames: string[]; reason: string}>;

const WORKLETS_BUNDLE_MODE = "Installed only in the library's Bundle Mode, which is not enabled.";
const SVG_URI = 'Loads the source of SvgUri, which the app does not render.';

/** The only modules that may reference a network API. */
export const MODULE_ALLOWLIST: ModuleAllowlist = {
  'src/device/disableNetworkApis.ts': {
    apiNames: ['fetch', 'WebSocket', 'XMLHttpRequest'],
    reason: 'Names the globals that it replaces with functions that throw.',
  },

  'node_modules/react-native/index.js': {
    apiNames: ['Networking'],
    reason: 'Defines a lazy export. A module that reads the export fails this check.',
  },
  'node_modules/react-native/Libraries/Core/setUpXHR.js': {
    apiNames: ['fetch', 'WebSocket', 'XMLHttpRequest'],
    reason: 'Defines the lazy globals that disableNetworkApis.ts then replaces.',
  },
  'node_modules/react-native/Libraries/Network/fetch.js': {
    apiNames: ['fetch'],
    reason: 'Exports the fetch polyfill to setUpXHR.js.',
  },
  'node_modules/react-native/src/private/specs_DEPRECATED/modules/NativeNetworkingAndroid.js': {
    apiNames: ['Networking'],
    reason: "The native module behind React Native's XMLHttpRequest.",
  },
  'node_modules/react-native/src/private/specs_DEPRECATED/modules/NativeNetworkingIOS.js': {
    apiNames: ['Networking'],
    reason: "The native module behind React Native's XMLHttpRequest.",
  },
  'node_modules/react-native/src/private/specs_DEPRECATED/modules/NativeWebSocketModule.js': {
    apiNames: ['WebSocketModule'],
    reason: "The native module behind React Native's WebSocket.",
  },
  'node_modules/whatwg-fetch/dist/fetch.umd.js': {
    apiNames: ['fetch', 'XMLHttpRequest'],
    reason: "React Native's fetch polyfill. It calls the replaced XMLHttpRequest.",
  },

  'node_modules/papaparse/papaparse.min.js': {
    apiNames: ['XMLHttpRequest'],
    reason: 'Implements the download option, which the app does not set.',
  },
  'node_modules/react-native-svg/src/utils/fetchData.ts': {apiNames: ['fetch'], reason: SVG_URI},
  'node_modules/react-native-svg/src/xml.tsx': {apiNames: ['fetch'], reason: SVG_URI},
  'node_modules/react-native-worklets/src/bundleMode/lazyBundles.native.ts': {
    apiNames: ['fetch'],
    reason: 'Loads code from Metro, in debug builds only.',
  },
  'node_modules/react-native-worklets/src/networking/install.ts': {
    apiNames: ['WebSocket', 'XMLHttpRequest'],
    reason: WORKLETS_BUNDLE_MODE,
  },
  'node_modules/react-native-worklets/src/networking/WebSocket.ts': {
    apiNames: ['WebSocket'],
    reason: WORKLETS_BUNDLE_MODE,
  },
  'node_modules/react-native-worklets/src/networking/XMLHttpRequest.ts': {
    apiNames: ['XMLHttpRequest'],
    reason: WORKLETS_BUNDLE_MODE,
  },
};
