import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** The two calls on the default WCSession that react-native-watch-connectivity lacks. */
export interface Spec extends TurboModule {
  activateSession(): void;
  isActivated(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WatchSession');
