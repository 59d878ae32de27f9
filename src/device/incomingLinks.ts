import {Linking} from 'react-native';
import type {IncomingLinks} from '../services/system';

export const incomingLinks: IncomingLinks = {
  subscribe(listener) {
    let isSubscribed = true;
    void Linking.getInitialURL().then(uri => {
      if (isSubscribed && uri) {
        listener(uri);
      }
    });
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
