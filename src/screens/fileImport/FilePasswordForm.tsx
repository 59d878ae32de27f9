import FileLock from 'lucide-react-native/icons/file-lock';
import type {FileDraft} from '../../store/draft';
import {useStore} from '../../store/hooks';
import {Button} from '../../ui/Button';
import {ListItem} from '../../ui/ListItem';
import {PasswordField} from '../../ui/PasswordField';
import {ScreenBody, ScreenFooter} from '../../ui/Screen';
import {Section} from '../../ui/Section';

export function FilePasswordForm({draft}: {draft: Extract<FileDraft, {step: 'password'}>}) {
  const {file, password, isPasswordWrong} = draft;
  const {files} = useStore();
  const submit = () => void files.decryptFile(file, password);
  return (
    <>
      <ScreenBody>
        <Section>
          <ListItem icon={FileLock} title="This file is encrypted" subtitle={file.name} />
        </Section>
        <Section footnote="The password you chose when you saved or exported it.">
          <PasswordField
            label="Password"
            value={password}
            error={isPasswordWrong ? 'Wrong password. Try again.' : undefined}
            onChangeText={text => files.setFilePassword(file, text)}
            autoFocus
            returnKeyType="go"
            onSubmitEditing={submit}
          />
        </Section>
      </ScreenBody>
      <ScreenFooter>
        <Button title="Unlock file" isDisabled={password === ''} onPress={submit} />
      </ScreenFooter>
    </>
  );
}
