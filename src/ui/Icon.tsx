import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {TONES, type ColorName, type Tone} from './colors';
import {ICON_TILE_SIZE, useTheme} from './theme';

export type IconSource = LucideIcon;

type IconProps = {source: IconSource; color: ColorName; size?: number; strokeWidth?: number};

export function Icon({source: Source, color, size = 20, strokeWidth = 2}: IconProps) {
  const {colors} = useTheme();
  return <Source color={colors[color]} size={size} strokeWidth={strokeWidth} style={styles.icon} />;
}

type IconTileProps = {source: IconSource; tone?: Tone; size?: number};

/** An icon on a tinted, rounded square. */
export function IconTile({source, tone = 'accent', size = ICON_TILE_SIZE}: IconTileProps) {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  const tile = {width: size, height: size, borderRadius: size * 0.28};
  return (
    <View style={[styles.tile, tile, {backgroundColor: colors[background]}]}>
      <Icon source={source} color={foreground} size={size / 2} strokeWidth={1.9} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {flexShrink: 0},
  tile: {alignItems: 'center', justifyContent: 'center'},
});
