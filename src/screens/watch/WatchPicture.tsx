import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import {StyleSheet, View} from 'react-native';
import type {WatchStatus} from '../../sync/watchStatus';
import {TONES} from '../../ui/colors';
import {Icon, type IconSource} from '../../ui/Icon';
import {createStylesHook, useTheme} from '../../ui/theme';
import {summarizeWatchStatus} from './summarizeWatchStatus';

function getFaceIcon(status: WatchStatus): IconSource {
  if (status.kind === 'synced') return Check;
  if (status.kind === 'sending' || status.kind === 'out_of_range') return RefreshCw;
  return summarizeWatchStatus(status).tone === 'warning' ? CircleAlert : Unlink;
}

/** A watch whose face shows the status. */
export function WatchPicture({status}: {status: WatchStatus}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {foreground, background} = TONES[summarizeWatchStatus(status).tone];
  return (
    <View style={styles.picture}>
      <View style={styles.band} />
      <View style={styles.crown} />
      <View
        style={[
          styles.face,
          {borderColor: colors[foreground], backgroundColor: colors[background]},
        ]}
      >
        <Icon source={getFaceIcon(status)} color={foreground} size={40} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    picture: {width: 112, height: 168, alignItems: 'center', justifyContent: 'center'},
    band: {
      position: 'absolute',
      width: 58,
      height: 168,
      borderRadius: 16,
      backgroundColor: colors.field,
    },
    crown: {
      position: 'absolute',
      top: 58,
      right: 2,
      width: 10,
      height: 22,
      borderRadius: 4,
      backgroundColor: colors.secondaryText,
    },
    face: {
      width: 96,
      height: 114,
      borderRadius: 30,
      borderWidth: 4,
      alignItems: 'center',
      justifyContent: 'center',
    },
  }),
);
