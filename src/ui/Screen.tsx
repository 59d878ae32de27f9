import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from './Text';
import {TextButton, type Action} from './TextButton';
import {createStylesHook, SCREEN_MARGIN, useTheme} from './theme';
import {getTextStyle} from './typography';

/** Fills the window and keeps its children inside the safe area. */
export function Screen({children}: {children: ReactNode}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return <View style={[styles.screen, padding]}>{children}</View>;
}

type HeaderProps = {title: string; leftAction: Action; rightAction?: Action};

export function ScreenHeader({title, leftAction, rightAction}: HeaderProps) {
  const styles = useStyles();
  // Equal sides centre the title. Each is at least as wide as the longest action.
  const {fontSize} = getTextStyle('barButton', useTheme().fontScale);
  const side = {flexGrow: 1, flexBasis: 0, minWidth: fontSize * (rightAction ? 4.5 : 3.5)};
  return (
    <View style={styles.header}>
      <View style={[side, styles.headerLeft]}>
        <TextButton variant="barButton" {...leftAction} />
      </View>
      <Text role="heading" variant="barTitle" align="center" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={[side, styles.headerRight]}>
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

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    header: {
      minHeight: 52,
      paddingHorizontal: SCREEN_MARGIN + 4,
      flexDirection: 'row',
      alignItems: 'center',
    },
    headerLeft: {alignItems: 'flex-start'},
    headerRight: {alignItems: 'flex-end'},
    title: {flexShrink: 1},
    body: {flexGrow: 1, padding: SCREEN_MARGIN, paddingTop: 6, gap: 16},
    footer: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 10, paddingBottom: 10, gap: 8},
  }),
);
