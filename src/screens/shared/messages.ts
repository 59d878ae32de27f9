import {MAX_ACCOUNT_COUNT} from '../../accounts/account';
import {MAX_NAME_LENGTH} from '../../accounts/names';

export const NAME_MESSAGES = {
  missing_label: 'Enter a label, such as your email or username.',
  name_too_long: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
};

export const SAVE_FAILED_MESSAGE = 'Couldn’t save. Everything here is kept, so you can try again.';

export const ACCOUNT_LIMIT_MESSAGE = `You have ${MAX_ACCOUNT_COUNT} accounts, the most the app can hold. Delete one to add another.`;
