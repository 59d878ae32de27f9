import {ListItem} from '../../ui/ListItem';
import {Screen, ScreenBody} from '../../ui/Screen';
import {Section} from '../../ui/Section';
import type {ScreenProps} from '../routes';
import {BackHeader} from '../shared/BackHeader';
import {THIRD_PARTY_LICENSES} from './licenses.generated';

export function LicensesScreen({navigation}: ScreenProps<'Licenses'>) {
  return (
    <Screen>
      <BackHeader title="Third-party licences" />
      <ScreenBody>
        <Section footnote="Brand icons are trademarks of their owners and only identify your accounts.">
          {THIRD_PARTY_LICENSES.map(({name, license}) => (
            <ListItem
              key={name}
              title={name}
              subtitle={license}
              onPress={() => navigation.navigate('License', {name})}
            />
          ))}
        </Section>
      </ScreenBody>
    </Screen>
  );
}
