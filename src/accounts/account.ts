import type {TotpParams} from '../otp/totp';

export const MAX_ACCOUNT_COUNT = 500;

export type AccountNames = {
  /** The service: 0 to 64 code points. */
  issuer: string;
  /** The user's name at the service: 1 to 64 code points. */
  label: string;
};

/** What a form, link or file says about an account. */
export type AccountFields = AccountNames & TotpParams;

export type Account = AccountFields & {
  /** A UUID. */
  id: string;
  pinned: boolean;
  sortIndex: number;
  /** ISO 8601. */
  createdAt: string;
  /** ISO 8601. */
  updatedAt: string;
};
