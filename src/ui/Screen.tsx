import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from './Text';
import {TextButton, type Action} from './TextButton';
import {createStylesHook, SCREEN_MARGIN} from './theme';

/** Fills the window and keeps its children clear of the status bar and the home indicator. */
export function Screen({children}: {children: ReactNode}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {paddingTop: insets.top, paddingBottom: insets.bottom};
  return <View style={[styles.screen, padding]}>{children}</View>;
}

type HeaderProps = {title: string; leftAction: Action; rightAction?: Action};

export function ScreenHeader({title, leftAction, rightAction}: HeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.headerLeft}>
        <TextButton variant="barButton" {...leftAction} />
      </View>
      <Text role="heading" variant="barTitle" align="center" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.headerRight}>
        {rightAction && <TextButton variant="barButton" {...rightAction} />}
      </View>
    </View>
  );
}

export function ScreenBody({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <ScrollView
      contentContainerStyle={styles.body}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      {children}
    </ScrollView>
  );
}

/** Holds the primary actions, above the keyboard. */
export function ScreenFooter({children}: {children: ReactNode}) {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = createStylesHook(({colors, fontScale}) => {
  const headerSide = {flexGrow: 1, flexBasis: 0, minWidth: 76 * Math.min(fontScale, 1.3)};
  return StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    header: {
      minHeight: 52,
      paddingHorizontal: SCREEN_MARGIN + 4,
      flexDirection: 'row',
      alignItems: 'center',
    },
    headerLeft: {...headerSide, alignItems: 'flex-start'},
    headerRight: {...headerSide, alignItems: 'flex-end'},
    title: {flexShrink: 1},
    body: {flexGrow: 1, padding: SCREEN_MARGIN, paddingTop: 6, gap: 16},
    footer: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 10, paddingBottom: 10, gap: 8},
  });
});
