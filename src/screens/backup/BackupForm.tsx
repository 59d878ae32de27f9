import {useRef, useState} from 'react';
import {findPasswordProblem, MIN_PASSWORD_LENGTH} from '../../backup/backupPassword';
import type {BackupDraft} from '../../store/draft';
import {useStore, useStoreState} from '../../store/hooks';
import {Button} from '../../ui/Button';
import {formatCount} from '../../ui/formatCount';
import {Notice} from '../../ui/Notice';
import {PasswordField} from '../../ui/PasswordField';
import {ScreenBody, ScreenFooter} from '../../ui/Screen';
import {Section} from '../../ui/Section';
import type {TextFieldHandle} from '../../ui/TextField';

export function BackupForm({draft}: {draft: BackupDraft}) {
  const {backup} = useStore();
  const accountCount = useStoreState(state => state.accounts.length);
  const confirmationRef = useRef<TextFieldHandle>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const problem = findPasswordProblem(draft.password, draft.confirmation);
  const visibleProblem = hasSubmitted ? problem : null;

  function submit(): void {
    setHasSubmitted(true);
    if (problem === null) {
      void backup.saveBackup(draft);
    }
  }

  return (
    <>
      <ScreenBody>
        <Notice
          tone="warning"
          message="This password can’t be recovered. Without it nobody can open the backup, not even you, so keep it somewhere other than this phone."
        />
        <Section
          footnote={`The file holds ${formatCount(accountCount, 'account')}, encrypted. Aegis and apps that import from it can open it too.`}
        >
          <PasswordField
            label="Password"
            placeholder={`At least ${MIN_PASSWORD_LENGTH} characters`}
            value={draft.password}
            error={
              visibleProblem === 'too_short'
                ? `Use at least ${MIN_PASSWORD_LENGTH} characters.`
                : undefined
            }
            onChangeText={password => backup.editBackup({password})}
            autoFocus
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => confirmationRef.current?.focus()}
          />
          <PasswordField
            ref={confirmationRef}
            label="Repeat password"
            value={draft.confirmation}
            error={visibleProblem === 'mismatch' ? 'The passwords don’t match.' : undefined}
            onChangeText={confirmation => backup.editBackup({confirmation})}
            returnKeyType="done"
            onSubmitEditing={submit}
          />
        </Section>
      </ScreenBody>
      <ScreenFooter>
        {draft.step === 'failed' && (
          <Notice
            tone="danger"
            message="Couldn’t save the backup. Try again, or choose another location."
          />
        )}
        <Button title="Save backup" onPress={submit} />
      </ScreenFooter>
    </>
  );
}
