import {StyleSheet, View} from 'react-native';
import type {AccountForm} from '../../accounts/accountForm';
import {normalizeName} from '../../accounts/names';
import type {TotpParams} from '../../otp/totp';
import {useCode} from '../../store/useCode';
import {AccountIdentity} from '../../ui/AccountIdentity';
import {formatSpokenCode} from '../../ui/accountText';
import {Section} from '../../ui/Section';
import {Text} from '../../ui/Text';
import {CARD_PADDING} from '../../ui/theme';
import {CodeLine} from '../shared/CodeLine';

function LiveCodeLine({params}: {params: TotpParams}) {
  const liveCode = useCode(params);
  return (
    <View accessible aria-label={`Code preview, ${formatSpokenCode(liveCode.code)}`}>
      <CodeLine liveCode={liveCode} digits={params.digits} period={params.period} />
    </View>
  );
}

/** The row as it will look. `params` is `null` while the secret is not valid. */
export function CodePreview({form, params}: {form: AccountForm; params: TotpParams | null}) {
  const issuer = normalizeName(form.issuer);
  const label = normalizeName(form.label) || issuer;
  return (
    <Section>
      <View style={styles.preview}>
        <View aria-hidden style={styles.identity}>
          <AccountIdentity issuer={issuer} label={label}>
            {label === '' && (
              <Text variant="caption" color="secondaryText">
                Your code appears as you type
              </Text>
            )}
          </AccountIdentity>
        </View>
        {params ? (
          <LiveCodeLine params={params} />
        ) : (
          <View aria-hidden>
            <CodeLine liveCode={null} digits={form.digits} period={form.period} />
          </View>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  preview: {paddingHorizontal: CARD_PADDING, paddingTop: 14, paddingBottom: 10, gap: 8},
  identity: {flexDirection: 'row'},
});
