import {StyleSheet, View} from 'react-native';
import {createStylesHook} from './theme';

type Props = {label: string; completedCount: number; totalCount: number};

export function ProgressBar({label, completedCount, totalCount}: Props) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={styles.track}
    >
      <View style={[styles.fill, {width: `${(100 * completedCount) / totalCount}%`}]} />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    track: {height: 6, marginTop: 8, borderRadius: 3, backgroundColor: colors.field},
    fill: {height: 6, borderRadius: 3, backgroundColor: colors.accent},
  }),
);
