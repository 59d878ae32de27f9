import {Text as NativeText, type TextProps} from 'react-native';
import type {ColorName} from './colors';
import {useTheme} from './theme';
import {getTextStyle, type TextVariant} from './typography';

type Props = TextProps & {variant?: TextVariant; color?: ColorName; align?: 'left' | 'center'};

export function Text({variant = 'body', color = 'text', align = 'left', style, ...props}: Props) {
  const {colors, fontScale} = useTheme();
  return (
    <NativeText
      allowFontScaling={false}
      style={[getTextStyle(variant, fontScale), {color: colors[color], textAlign: align}, style]}
      {...props}
    />
  );
}
