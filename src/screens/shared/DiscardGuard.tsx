import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useStore} from '../../store/hooks';
import {Confirmation} from '../../ui/Confirmation';
import {Sheet} from '../../ui/Sheet';

type Props = {title: string; message: string; cancelTitle: string};

/** While mounted, asks before Back, Cancel or a back gesture discards the draft. */
export function DiscardGuard({title, message, cancelTitle}: Props) {
  const navigation = useNavigation();
  const {discardDraft} = useStore();
  const [isAsking, setIsAsking] = useState(false);

  usePreventRemove(true, ({data: {action}}) => {
    // Any other action follows a change of the draft, such as a finished save.
    if (action.type === 'GO_BACK' || action.type === 'POP') {
      setIsAsking(true);
    } else {
      navigation.dispatch(action);
    }
  });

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
