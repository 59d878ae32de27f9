import type {Account} from '../../accounts/account';
import {getIdentityHeight} from '../../ui/AccountIdentity';
import {getCodeLayout} from '../../ui/codeLayout';
import {CARD_GAP, type Theme} from '../../ui/theme';

export const ROW_PADDING_TOP = 14;
export const ROW_PADDING_BOTTOM = 10;
export const ROW_LINE_GAP = 8;

export type RowLayout = {index: number; offset: number; length: number};

/** Computes each row's position, so that the list can scroll to a row that is not mounted. */
export function getRowLayouts(accounts: readonly Account[], theme: Theme): RowLayout[] {
  const fixedHeight =
    ROW_PADDING_TOP + getIdentityHeight(theme) + ROW_LINE_GAP + ROW_PADDING_BOTTOM + CARD_GAP;
  const lengths = {
    6: fixedHeight + getCodeLayout(6, theme).height,
    8: fixedHeight + getCodeLayout(8, theme).height,
  };
  let offset = 0;
  return accounts.map(({digits}, index) => {
    const layout = {index, offset, length: lengths[digits]};
    offset += layout.length;
    return layout;
  });
}
