import KeyRound from 'lucide-react-native/icons/key-round';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {AccountNames} from '../accounts/account';
import {findBrand} from './brands/findBrand';
import {ON_MONOGRAM_COLOR} from './colors';
import {IconTile} from './Icon';
import {getMonogram} from './monogram';
import {Text} from './Text';
import {createStylesHook, ICON_TILE_SIZE} from './theme';

const GLYPH_SIZE = 24;

/** The issuer's brand icon, or else a monogram. */
export function AccountIcon({issuer, label}: AccountNames) {
  const styles = useStyles();
  const name = issuer || label;
  if (name === '') {
    return <IconTile source={KeyRound} />;
  }

  const brand = findBrand(issuer);
  if (brand) {
    return (
      <View style={[styles.tile, {backgroundColor: brand.color}]}>
        <Svg
          width={GLYPH_SIZE}
          height={GLYPH_SIZE}
          viewBox={`0 0 ${brand.viewBoxSize} ${brand.viewBoxSize}`}
        >
          <Path d={brand.path} fill={brand.glyphColor} fillRule={brand.fillRule} />
        </Svg>
      </View>
    );
  }

  const {initial, color} = getMonogram(name);
  return (
    <View aria-hidden style={[styles.tile, {backgroundColor: color}]}>
      <Text align="center" style={styles.initial}>
        {initial}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({isDark}) =>
  StyleSheet.create({
    tile: {
      width: ICON_TILE_SIZE,
      height: ICON_TILE_SIZE,
      borderRadius: 11,
      // Keeps a black tile visible on a dark card, and a white one on a light card.
      borderWidth: 1,
      borderColor: isDark ? '#FFFFFF1F' : '#0000000F',
      alignItems: 'center',
      justifyContent: 'center',
    },
    initial: {fontSize: 19, lineHeight: 24, fontWeight: '700', color: ON_MONOGRAM_COLOR},
  }),
);
