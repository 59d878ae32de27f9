import Pin from 'lucide-react-native/icons/pin';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {AccountNames} from '../accounts/account';
import {AccountIcon} from './AccountIcon';
import {getDisplayNames} from './accountText';
import {Icon} from './Icon';
import {Text} from './Text';
import {ICON_TILE_SIZE, useTheme, type Theme} from './theme';
import {getTextStyle} from './typography';

type Props = AccountNames & {
  isPinned?: boolean;
  /** Wraps long names, where they would otherwise be cut to one line each. */
  showsFullNames?: boolean;
  /** Greys out an account that cannot be used. */
  isMuted?: boolean;
  /** A note under the names. */
  children?: ReactNode;
};

/** The height with one line for each name and no note. */
export function getIdentityHeight({fontScale}: Theme): number {
  const textHeight =
    getTextStyle('name', fontScale).lineHeight + getTextStyle('caption', fontScale).lineHeight;
  return Math.max(ICON_TILE_SIZE, textHeight);
}

/** An account's icon and names. It takes the free width of a row. */
export function AccountIdentity(props: Props) {
  const {issuer, label, isPinned, showsFullNames, isMuted, children} = props;
  const {isLargeText} = useTheme();
  const {title, subtitle} = getDisplayNames({issuer, label});
  const numberOfLines = showsFullNames ? undefined : 1;
  return (
    <View style={styles.identity}>
      {!isLargeText && (
        <View style={isMuted && styles.mutedIcon}>
          <AccountIcon issuer={issuer} label={label} />
        </View>
      )}
      <View style={styles.texts}>
        {title !== '' && (
          <View style={styles.titleRow}>
            <Text
              variant="name"
              color={isMuted ? 'secondaryText' : 'text'}
              numberOfLines={numberOfLines}
              style={styles.title}
            >
              {title}
            </Text>
            {isPinned && <Icon source={Pin} color="secondaryText" size={14} />}
          </View>
        )}
        {subtitle !== '' && (
          <Text variant="caption" color="secondaryText" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12},
  mutedIcon: {opacity: 0.4},
  texts: {flex: 1},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 5},
  title: {flexShrink: 1},
});
