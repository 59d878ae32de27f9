import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {getNameErrors, hasErrors} from '../../accounts/accountForm';
import {normalizeNames} from '../../accounts/validateAccount';
import type {EditDraft} from '../../store/draft';
import {useStore} from '../../store/hooks';
import {AccountIdentity} from '../../ui/AccountIdentity';
import {Button} from '../../ui/Button';
import {Notice} from '../../ui/Notice';
import {Screen, ScreenBody, ScreenFooter} from '../../ui/Screen';
import {Section} from '../../ui/Section';
import {Sheet} from '../../ui/Sheet';
import {CARD_PADDING} from '../../ui/theme';
import {BackHeader} from '../shared/BackHeader';
import {createDraftScreen} from '../shared/createDraftScreen';
import {DeleteConfirmation} from '../shared/DeleteConfirmation';
import {DiscardGuard} from '../shared/DiscardGuard';
import {SAVE_FAILED_MESSAGE} from '../shared/messages';
import {NameFields} from '../shared/NameFields';
import {useSave} from '../shared/useSave';

function EditAccount({draft}: {draft: EditDraft}) {
  const {account, names} = draft;
  const {forms} = useStore();
  const [isDeleting, setIsDeleting] = useState(false);
  const errors = getNameErrors(names);
  const {isSaving, hasFailed, save} = useSave(() =>
    hasErrors(errors) ? null : forms.saveNames(draft),
  );

  return (
    <Screen>
      <BackHeader title="Edit account" backTitle="Cancel" />
      <ScreenBody>
        <Section>
          <View aria-hidden style={styles.identity}>
            <AccountIdentity {...normalizeNames(names)} />
          </View>
        </Section>
        <Section
          footnote={`${account.digits} digits, every ${account.period} seconds, ${account.algorithm}. The secret is never shown again.`}
        >
          <NameFields
            names={names}
            errors={errors}
            onChange={forms.updateNames}
            returnKeyType="done"
            onSubmit={save}
          />
        </Section>
        <Button title="Delete" variant="destructive" onPress={() => setIsDeleting(true)} />
      </ScreenBody>
      <ScreenFooter>
        {hasFailed && <Notice tone="danger" message={SAVE_FAILED_MESSAGE} />}
        <Button title="Save" isBusy={isSaving} onPress={save} />
      </ScreenFooter>
      {isDeleting && (
        <Sheet onClose={() => setIsDeleting(false)}>
          <DeleteConfirmation account={account} onClose={() => setIsDeleting(false)} />
        </Sheet>
      )}
      {(names.issuer !== account.issuer || names.label !== account.label) && (
        <DiscardGuard
          title="Discard your changes?"
          message="The account keeps its current name."
          cancelTitle="Keep editing"
        />
      )}
    </Screen>
  );
}

export const EditAccountScreen = createDraftScreen('edit', EditAccount);

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', padding: CARD_PADDING},
});
