import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useStore} from '../../store/hooks';
import {Confirmation} from '../../ui/Confirmation';
import {Sheet} from '../../ui/Sheet';

type Props = {title: string; message: string; cancelTitle: string};

/** While mounted, asks before Back, Cancel or Android's back gesture discards the draft. */
export function DiscardGuard({title, message, cancelTitle}: Props) {
  const navigation = useNavigation();
  const {discardDraft} = useStore();
  const [isAsking, setIsAsking] = useState(false);

  useEffect(() => {
    // The iOS swipe removes the screen natively, before JavaScript could ask.
    navigation.setOptions({gestureEnabled: false});
    const unsubscribe = navigation.addListener('beforeRemove', event => {
      if (event.data.action.type === 'GO_BACK') {
        event.preventDefault();
        setIsAsking(true);
      }
    });
    return () => {
      unsubscribe();
      navigation.setOptions({gestureEnabled: true});
    };
  }, [navigation]);

  const stopAsking = () => setIsAsking(false);
  return (
    isAsking && (
      <Sheet onClose={stopAsking}>
        <Confirmation
          title={title}
          message={message}
          confirm={{title: 'Discard', onPress: discardDraft}}
          cancel={{title: cancelTitle, onPress: stopAsking}}
        />
      </Sheet>
    )
  );
}
