import {useMemo, useRef, useState} from 'react';
import {MAX_ACCOUNT_COUNT} from '../../accounts/account';
import {getFormErrors, getTypingErrors, hasErrors} from '../../accounts/accountForm';
import {hasDuplicate} from '../../accounts/duplicates';
import {validateAccount} from '../../accounts/validateAccount';
import {ALGORITHMS, DIGIT_COUNTS, PERIODS} from '../../otp/totp';
import type {AccountDraft} from '../../store/draft';
import {useStore, useStoreState} from '../../store/hooks';
import {Button} from '../../ui/Button';
import {Notice} from '../../ui/Notice';
import {Screen, ScreenBody, ScreenFooter} from '../../ui/Screen';
import {Section} from '../../ui/Section';
import {SegmentedField} from '../../ui/SegmentedField';
import type {TextFieldHandle} from '../../ui/TextField';
import {BackHeader} from '../shared/BackHeader';
import {createDraftScreen} from '../shared/createDraftScreen';
import {DiscardGuard} from '../shared/DiscardGuard';
import {ACCOUNT_LIMIT_MESSAGE, SAVE_FAILED_MESSAGE} from '../shared/messages';
import {NameFields} from '../shared/NameFields';
import {useSave} from '../shared/useSave';
import {CodePreview} from './CodePreview';
import {SecretField} from './SecretField';

const DUPLICATE_MESSAGE = 'This account is already on this phone. To keep both, change the label.';

/** Manual entry, and Confirm for a scanned or opened link. */
function AccountForm({draft}: {draft: AccountDraft}) {
  const {form} = draft;
  const {forms} = useStore();
  const accounts = useStoreState(state => state.accounts);
  const secretRef = useRef<TextFieldHandle>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const result = useMemo(() => validateAccount(form), [form]);
  const fields = result.status === 'valid' ? result : null;
  const errors = getFormErrors(form);
  const visibleErrors = hasSubmitted ? errors : getTypingErrors(errors);

  const otherAccounts = accounts.filter(account => account.id !== draft.accountId);
  const isFull = otherAccounts.length >= MAX_ACCOUNT_COUNT;
  const isDuplicate = fields !== null && hasDuplicate(otherAccounts, fields);
  const isBlocked = isFull || isDuplicate;

  const {isSaving, hasFailed, save} = useSave(() => {
    setHasSubmitted(true);
    return fields === null || hasErrors(errors) || isBlocked
      ? null
      : forms.saveAccount(draft, fields);
  });

  return (
    <Screen>
      <BackHeader title={draft.origin === 'manual' ? 'New account' : 'Confirm account'} />
      <ScreenBody>
        <CodePreview form={form} params={fields} />
        <Section>
          <NameFields
            names={form}
            errors={visibleErrors}
            onChange={forms.updateForm}
            returnKeyType="next"
            onSubmit={() => secretRef.current?.focus()}
          />
          <SecretField
            ref={secretRef}
            draft={draft}
            failure={visibleErrors.secret}
            onSubmit={save}
          />
        </Section>
        <Section title="Leave these unless the site says otherwise">
          <SegmentedField
            label="Digits"
            options={DIGIT_COUNTS}
            value={form.digits}
            onChange={digits => forms.updateForm({digits})}
          />
          <SegmentedField
            label="Period"
            options={PERIODS}
            value={form.period}
            formatOption={period => `${period} s`}
            onChange={period => forms.updateForm({period})}
          />
          <SegmentedField
            label="Algorithm"
            options={ALGORITHMS}
            value={form.algorithm}
            onChange={algorithm => forms.updateForm({algorithm})}
          />
        </Section>
      </ScreenBody>
      <ScreenFooter>
        {isBlocked && (
          <Notice tone="warning" message={isFull ? ACCOUNT_LIMIT_MESSAGE : DUPLICATE_MESSAGE} />
        )}
        {hasFailed && <Notice tone="danger" message={SAVE_FAILED_MESSAGE} />}
        <Button title="Save" isBusy={isSaving} isDisabled={isBlocked} onPress={save} />
      </ScreenFooter>
      {!isDuplicate && [form.issuer, form.label, form.secret].some(text => text !== '') && (
        <DiscardGuard
          title="Discard this account?"
          message="It hasn’t been saved yet."
          cancelTitle="Keep editing"
        />
      )}
    </Screen>
  );
}

// The key resets the form's local state when a link replaces the draft.
export const AccountFormScreen = createDraftScreen('account', ({draft}) => (
  <AccountForm key={draft.accountId} draft={draft} />
));
