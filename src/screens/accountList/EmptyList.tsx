import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../store/hooks';
import {Button} from '../../ui/Button';
import {IconTile} from '../../ui/Icon';
import {Ring} from '../../ui/Ring';
import {ScreenBody, ScreenFooter} from '../../ui/Screen';
import {StatusView} from '../../ui/StatusView';
import {CARD_RADIUS, createStylesHook} from '../../ui/theme';
import {useBusyAction} from '../../ui/useBusyAction';

/** A drawing of an account row. */
function RowPicture() {
  const styles = useStyles();
  const dots = [0, 1, 2].map(index => <View key={index} style={styles.dot} />);
  return (
    <View style={styles.picture}>
      <View style={styles.backCard} />
      <View style={styles.card}>
        <View style={styles.line}>
          <IconTile source={KeyRound} />
          <View style={styles.bars}>
            <View style={styles.issuerBar} />
            <View style={styles.labelBar} />
          </View>
        </View>
        <View style={styles.line}>
          <View style={styles.dots}>{dots}</View>
          <View style={[styles.dots, styles.lastDots]}>{dots}</View>
          <Ring fraction={0.75} color="accent" />
        </View>
      </View>
    </View>
  );
}

export function EmptyList({onAdd}: {onAdd: () => void}) {
  const {files, services} = useStore();
  const [, importFile] = useBusyAction(files.importFile);
  return (
    <>
      <ScreenBody>
        <StatusView
          picture={<RowPicture />}
          title="No accounts yet"
          message={`Add an account here, then ${services.watchLink ? 'read its code on your watch' : 'tap its code to copy it'}. Nothing goes online.`}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button title="Add account" icon={Plus} onPress={onAdd} />
        <Button title="Restore or import a file" variant="plain" onPress={importFile} />
      </ScreenFooter>
    </>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    picture: {width: '100%', maxWidth: 296, paddingBottom: 16},
    backCard: {
      position: 'absolute',
      left: 22,
      right: 22,
      bottom: 0,
      height: 60,
      borderRadius: CARD_RADIUS,
      backgroundColor: colors.accentBackground,
    },
    card: {
      padding: 18,
      gap: 14,
      borderRadius: CARD_RADIUS,
      backgroundColor: colors.surface,
      boxShadow: '0 8px 24px #0B7A6B1F',
    },
    line: {flexDirection: 'row', alignItems: 'center', gap: 14},
    bars: {flex: 1, gap: 8},
    issuerBar: {width: '46%', height: 10, borderRadius: 5, backgroundColor: colors.border},
    labelBar: {width: '68%', height: 8, borderRadius: 4, backgroundColor: colors.pressed},
    dots: {flexDirection: 'row', gap: 6, paddingLeft: 2},
    lastDots: {flex: 1},
    dot: {width: 11, height: 11, borderRadius: 6, backgroundColor: colors.accent},
  }),
);
