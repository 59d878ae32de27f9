import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import type {ColorName} from './colors';
import {useTheme} from './theme';

export const RING_SIZE = 36;

const STROKE_WIDTH = 3.5;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

type Props = {fraction: number; color: ColorName; children?: ReactNode};

/** An arc that covers `fraction` of a circle, clockwise from the top. */
export function Ring({fraction, color, children}: Props) {
  const {colors} = useTheme();
  const circle = {cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH};
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={styles.drawing}>
        <Circle {...circle} stroke={colors.border} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center'},
  drawing: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
