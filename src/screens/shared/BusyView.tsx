import {ActivityIndicator} from 'react-native';
import {Button} from '../../ui/Button';
import {ScreenBody, ScreenFooter} from '../../ui/Screen';
import {StatusView} from '../../ui/StatusView';
import {useTheme} from '../../ui/theme';
import {useAnnouncement} from '../../ui/useAnnouncement';

type Props = {title: string; message: string; onCancel?: () => void};

/** The body and footer of a screen during work of unknown duration. */
export function BusyView({title, message, onCancel}: Props) {
  const {colors} = useTheme();
  useAnnouncement(title);
  return (
    <>
      <ScreenBody>
        <StatusView
          picture={<ActivityIndicator size="large" color={colors.accent} />}
          title={title}
          message={message}
        />
      </ScreenBody>
      {onCancel && (
        <ScreenFooter>
          <Button title="Cancel" variant="secondary" onPress={onCancel} />
        </ScreenFooter>
      )}
    </>
  );
}
