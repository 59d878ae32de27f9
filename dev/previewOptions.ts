/** Options in the page's query string. Changing one relaunches the app. */
export const OPTION_VALUES = {
  platform: ['ios', 'android'],
  size: ['regular', 'small'],
  textScale: ['1', '1.35', '3.1'],
  authentication: ['biometry', 'passcode', 'cancel', 'wait'],
} as const;

export type OptionName = keyof typeof OPTION_VALUES;
export type OptionValue<Name extends OptionName> = (typeof OPTION_VALUES)[Name][number];

export function getOption<Name extends OptionName>(name: Name): OptionValue<Name> {
  const values: readonly OptionValue<Name>[] = OPTION_VALUES[name];
  const value = new URLSearchParams(parent.location.search).get(name);
  return values.find(candidate => candidate === value) ?? OPTION_VALUES[name][0];
}

export function storeOption<Name extends OptionName>(name: Name, value: OptionValue<Name>): void {
  const query = new URLSearchParams(parent.location.search);
  query.set(name, value);
  parent.history.replaceState(null, '', `${parent.location.pathname}?${query.toString()}`);
}

export function relaunchApp(): void {
  parent.location.reload();
}
