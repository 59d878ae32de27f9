import {Children, Fragment, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from './Text';
import {CARD_PADDING, CARD_RADIUS, createStylesHook} from './theme';

export function SectionTitle({children}: {children: string}) {
  return (
    <Text role="heading" variant="captionStrong" color="secondaryText" style={useStyles().caption}>
      {children}
    </Text>
  );
}

export function Separator() {
  return <View style={useStyles().separator} />;
}

type Props = {title?: string; footnote?: string; children: ReactNode};

/** A card with a separator between its children. */
export function Section({title, footnote, children}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <Separator />}
            {child}
          </Fragment>
        ))}
      </View>
      {footnote !== undefined && (
        <Text variant="caption" color="secondaryText" style={styles.caption}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    section: {gap: 8},
    caption: {paddingHorizontal: CARD_PADDING},
    card: {borderRadius: CARD_RADIUS, backgroundColor: colors.surface, overflow: 'hidden'},
    separator: {height: StyleSheet.hairlineWidth, backgroundColor: colors.border},
  }),
);
