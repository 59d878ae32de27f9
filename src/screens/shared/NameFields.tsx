import {useRef} from 'react';
import type {AccountNames} from '../../accounts/account';
import type {NameErrors} from '../../accounts/accountForm';
import {Separator} from '../../ui/Section';
import {TextField, type TextFieldHandle} from '../../ui/TextField';
import {NAME_MESSAGES} from './messages';

type Props = {
  names: AccountNames;
  errors: NameErrors;
  onChange: (changes: Partial<AccountNames>) => void;
  /** The return key of the label field. */
  returnKeyType: 'next' | 'done';
  onSubmit: () => unknown;
};

export function NameFields({names, errors, onChange, returnKeyType, onSubmit}: Props) {
  const labelRef = useRef<TextFieldHandle>(null);
  return (
    <>
      <TextField
        label="Issuer"
        placeholder="Site or service"
        value={names.issuer}
        error={errors.issuer && NAME_MESSAGES[errors.issuer]}
        onChangeText={issuer => onChange({issuer})}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => labelRef.current?.focus()}
      />
      <Separator />
      <TextField
        ref={labelRef}
        label="Label"
        placeholder="Email or username"
        value={names.label}
        error={errors.label && NAME_MESSAGES[errors.label]}
        onChangeText={label => onChange({label})}
        keyboardType="email-address"
        returnKeyType={returnKeyType}
        submitBehavior="submit"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
