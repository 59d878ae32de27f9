import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from './colors';
import {IconTile, type IconSource} from './Icon';
import {Text} from './Text';

export type Status = {icon: IconSource; tone?: Tone; title: string; message: string};

type Props = (Status | {picture: ReactNode; title: string; message: string}) & {
  children?: ReactNode;
};

/** An empty, blocked, busy or error state, centred in the available space. */
export function StatusView(props: Props) {
  return (
    <View style={styles.status}>
      <View aria-hidden style={styles.picture}>
        {'picture' in props ? (
          props.picture
        ) : (
          <IconTile source={props.icon} tone={props.tone} size={76} />
        )}
      </View>
      <Text role="heading" variant="title" align="center">
        {props.title}
      </Text>
      <Text variant="callout" color="secondaryText" align="center">
        {props.message}
      </Text>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {flexGrow: 1, justifyContent: 'center', gap: 10, padding: 16},
  picture: {alignItems: 'center', marginBottom: 12},
});
