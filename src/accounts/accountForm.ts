import {base32nopad} from '@scure/base';
import type {TotpParams} from '../otp/totp';
import type {AccountFields, AccountNames} from './account';
import {MAX_NAME_LENGTH, normalizeName} from './names';
import {validateAccount, type ValidationFailure} from './validateAccount';

/** The form's values as typed. */
export type AccountForm = AccountNames & Omit<TotpParams, 'secret'> & {secret: string};

export type NameErrors = {issuer?: 'name_too_long'; label?: 'name_too_long' | 'missing_label'};
export type FormErrors = NameErrors & {secret?: ValidationFailure};

export const EMPTY_FORM: AccountForm = {
  issuer: '',
  label: '',
  secret: '',
  algorithm: 'SHA1',
  digits: 6,
  period: 30,
};

export function createForm(fields: AccountFields): AccountForm {
  const {issuer, label, secret, algorithm, digits, period} = fields;
  return {issuer, label, secret: base32nopad.encode(secret), algorithm, digits, period};
}

function isTooLong(name: string): boolean {
  return Array.from(name.normalize('NFC').trim()).length > MAX_NAME_LENGTH;
}

/** An import cuts a long name and fills in a missing label; a form asks the user instead. */
export function getNameErrors({issuer, label}: AccountNames): NameErrors {
  const errors: NameErrors = {};
  if (isTooLong(issuer)) errors.issuer = 'name_too_long';
  if (isTooLong(label)) errors.label = 'name_too_long';
  if (normalizeName(label) === '') errors.label = 'missing_label';
  return errors;
}

export function getFormErrors(form: AccountForm): FormErrors {
  const result = validateAccount(form);
  const nameErrors = getNameErrors(form);
  return result.status === 'valid' ? nameErrors : {...nameErrors, secret: result.reason};
}

export function hasErrors(errors: FormErrors): boolean {
  return Object.keys(errors).length > 0;
}

/** Keeps the errors worth showing before Save: those that further input would not resolve. */
export function getTypingErrors({issuer, label, secret}: FormErrors): FormErrors {
  return {
    issuer,
    label: label === 'missing_label' ? undefined : label,
    secret: secret === 'missing_secret' || secret === 'secret_too_short' ? undefined : secret,
  };
}
