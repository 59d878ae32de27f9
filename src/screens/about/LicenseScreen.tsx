import {Screen, ScreenBody} from '../../ui/Screen';
import type {ScreenProps} from '../routes';
import {BackHeader} from '../shared/BackHeader';
import {THIRD_PARTY_LICENSES} from './licenses.generated';
import {LicenseText} from './LicenseText';

export function LicenseScreen({route}: ScreenProps<'License'>) {
  const entry = THIRD_PARTY_LICENSES.find(({name}) => name === route.params.name);
  return (
    <Screen>
      <BackHeader title="Licence" />
      <ScreenBody>{entry && <LicenseText title={entry.name} text={entry.text} />}</ScreenBody>
    </Screen>
  );
}
