import {parseSync, traverse} from '@babel/core';

/** Network APIs of the web platform, and React Native's native modules that implement them. */
const NETWORK_API_NAMES = new Set([
  'EventSource',
  'fetch',
  'Networking',
  'RTCPeerConnection',
  'sendBeacon',
  'WebSocket',
  'WebSocketModule',
  'WebTransport',
  'XMLHttpRequest',
]);
const REMOTE_URL = /^(?:https?|wss?):\/\//i;

export type NetworkReferences = {apiNames: string[]; remoteUrls: string[]};

/**
 * Finds each network API that `code` names as a global, a property or a whole string, and each
 * string that starts as a remote URL. Comments, prose and local variables are not references.
 */
export function findNetworkReferences(code: string): NetworkReferences {
  const ast = parseSync(code, {configFile: false, babelrc: false, sourceType: 'script'});
  if (ast === null) {
    throw new Error('Babel returned no AST for the module.');
  }
  const names = new Set<string>();
  const strings = new Set<string>();
  traverse(ast, {
    Identifier(path) {
      const {name} = path.node;
      if (!NETWORK_API_NAMES.has(name)) {
        return;
      }
      // A property counts on any object, because the global object can have any alias.
      const isProperty = path.key === 'property' || path.key === 'key';
      if (isProperty || !path.scope.hasBinding(name)) {
        names.add(name);
      }
    },
    StringLiteral({node}) {
      strings.add(node.value);
    },
    TemplateElement({node}) {
      strings.add(node.value.raw);
    },
  });
  return {
    apiNames: [...NETWORK_API_NAMES].filter(name => names.has(name) || strings.has(name)),
    remoteUrls: [...strings].filter(text => REMOTE_URL.test(text)),
  };
}
