import {StyleSheet, View} from 'react-native';
import {Button} from './Button';
import {Text} from './Text';
import type {Action} from './TextButton';
import {useBusyAction} from './useBusyAction';

type Props = {
  title: string;
  message: string;
  confirm: Action;
  cancel: Action;
  isDestructive?: boolean;
};

/** The content of a `Sheet` that asks before an action. */
export function Confirmation({title, message, confirm, cancel, isDestructive = true}: Props) {
  const [isBusy, runConfirm] = useBusyAction(confirm.onPress);
  return (
    <>
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text variant="callout" color="secondaryText" align="center">
          {message}
        </Text>
      </View>
      <Button
        title={confirm.title}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        onPress={runConfirm}
      />
      <Button variant="secondary" {...cancel} />
    </>
  );
}

const styles = StyleSheet.create({
  texts: {gap: 10, paddingHorizontal: 8, paddingTop: 8, paddingBottom: 14},
});
