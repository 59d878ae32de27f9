import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** The calls on the default WCSession that react-native-watch-connectivity lacks. */
export interface Spec extends TurboModule {
  activateSession(): void;
  isActivated(): Promise<boolean>;
  /** Identifies the watch app's installation on the active watch. Needs an activated session. */
  getInstallationId(): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WatchSession');
