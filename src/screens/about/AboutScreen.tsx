import Clock from 'lucide-react-native/icons/clock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {version} from '../../../package.json';
import {useStoreState} from '../../store/hooks';
import {AppIcon} from '../../ui/AppIcon';
import {ListItem} from '../../ui/ListItem';
import {Screen, ScreenBody} from '../../ui/Screen';
import {Section} from '../../ui/Section';
import {StatusView} from '../../ui/StatusView';
import type {ScreenProps} from '../routes';
import {BackHeader} from '../shared/BackHeader';
import {APP_LICENSE_TEXT} from './licenses.generated';
import {LicenseText} from './LicenseText';

function ClockItem() {
  const unixSeconds = useStoreState(state => state.unixSeconds);
  const utcTime = new Date(unixSeconds * 1000).toISOString().slice(0, 19).replace('T', ' ');
  return (
    <ListItem
      icon={Clock}
      title={`${utcTime} UTC`}
      subtitle="Codes depend only on this phone’s clock. If it is wrong, sites reject them: set the date and time automatically in Settings."
    />
  );
}

export function AboutScreen({navigation}: ScreenProps<'About'>) {
  return (
    <Screen>
      <BackHeader title="About" />
      <ScreenBody>
        <StatusView
          picture={<AppIcon size={76} />}
          title="Watch 2FA"
          message={`Version ${version}`}
        />
        <Section>
          <ListItem
            icon={WifiOff}
            title="This app makes no network requests."
            subtitle="It has no server, cloud, analytics or crash reporter, and collects nothing."
          />
          <ClockItem />
        </Section>
        <Section>
          <ListItem
            icon={ScrollText}
            title="Third-party licences"
            onPress={() => navigation.navigate('Licenses')}
          />
        </Section>
        <LicenseText title="Licence" text={APP_LICENSE_TEXT} />
      </ScreenBody>
    </Screen>
  );
}
