import {useNavigation} from '@react-navigation/native';
import {ScreenHeader} from '../../ui/Screen';
import type {Action} from '../../ui/TextButton';

type Props = {title: string; backTitle?: string; rightAction?: Action};

export function BackHeader({title, backTitle = 'Back', rightAction}: Props) {
  const navigation = useNavigation();
  const leftAction = {title: backTitle, onPress: () => navigation.goBack()};
  return <ScreenHeader title={title} leftAction={leftAction} rightAction={rightAction} />;
}
