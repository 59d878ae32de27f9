import Eye from 'lucide-react-native/icons/eye';
import {useState, type Ref} from 'react';
import type {ValidationFailure} from '../../accounts/validateAccount';
import type {AccountDraft} from '../../store/draft';
import {useStore} from '../../store/hooks';
import {IconButton} from '../../ui/IconButton';
import {TextField, type TextFieldHandle} from '../../ui/TextField';
import {REJECTION_MESSAGES} from '../../ui/rejectionMessages';

const MASK = '•••• •••• •••• ••••';

const MESSAGES: Partial<Record<ValidationFailure, string>> = {
  missing_secret: 'Enter the setup key that the site shows.',
  invalid_secret: 'A setup key has only the letters A–Z and the digits 2–7.',
  secret_too_short: 'Too short. A setup key has at least 16 characters.',
  secret_too_long: 'Too long. Check that you pasted only the setup key.',
};

type Props = {
  draft: AccountDraft;
  failure: ValidationFailure | undefined;
  onSubmit: () => unknown;
  ref: Ref<TextFieldHandle>;
};

/** A link must arrive whole: parsed while it is being typed, it would give a truncated secret. */
function isPastedLink(previousText: string, text: string): boolean {
  // Unlike a length comparison, this also holds for a word deletion or several keys in one event.
  const wasTypingLink = previousText.includes(':');
  return text.includes('://') && !wasTypingLink;
}

/** Not a secure input, which would invite the system to save the key as a password. */
export function SecretField({draft, failure, onSubmit, ref}: Props) {
  const {forms, services} = useStore();
  const [isMasked, setIsMasked] = useState(draft.origin === 'link');
  const [linkError, setLinkError] = useState<string>();

  function handleChange(secret: string): void {
    if (isPastedLink(draft.form.secret, secret)) {
      const reason = forms.pasteLink(draft, secret);
      setLinkError(reason ? REJECTION_MESSAGES[reason] : undefined);
    } else {
      setLinkError(undefined);
      forms.updateForm({secret});
    }
  }

  return (
    <TextField
      ref={ref}
      label="Secret"
      placeholder="Setup key or link"
      value={isMasked ? MASK : draft.form.secret}
      editable={!isMasked}
      error={linkError ?? (failure && MESSAGES[failure])}
      onChangeText={handleChange}
      // Android keyboards neither suggest nor learn from a visible password.
      keyboardType={services.platform === 'android' ? 'visible-password' : 'ascii-capable'}
      textContentType="none"
      returnKeyType="done"
      onSubmitEditing={() => onSubmit()}
      accessory={
        isMasked && (
          <IconButton
            variant="plain"
            icon={Eye}
            label="Show secret"
            onPress={() => setIsMasked(false)}
          />
        )
      }
    />
  );
}
