import {fireEvent, screen, within} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createAccount, createAccounts} from '../createAccount';
import {
  advanceTime,
  getRow,
  getRowLabels,
  launchApp,
  openRowMenu,
  runAction,
  pressButton,
  relaunchApp,
  runRowAction,
  typeText,
} from './renderApp';

const accounts = [createAccount()];
const tapRow = label => runAction(() => fireEvent.press(getRow(label)));
const failWrites = ({keystore}) => keystore.setFault(step => step.operation === 'writeItem');

describe('a row', () => {
  test('counts down every second', async () => {
    await launchApp({accounts});

    await advanceTime(3000);

    expect(screen.getByText('17', {includeHiddenElements: true})).toBeOnTheScreen();
  });

  test('shows the next code only in the last 10 s', async () => {
    await launchApp({accounts});

    await advanceTime(9999);
    expect(screen.queryByText('359 152')).toBeNull();
    await advanceTime(1);

    expect(screen.getByText('359 152')).toBeOnTheScreen();
  });

  test('takes the warning colour only in the last 5 s', async () => {
    await launchApp({accounts});

    await advanceTime(14_999);
    expect(screen.getByText('287 082')).toHaveStyle({color: '#101917'});
    await advanceTime(1);

    expect(screen.getByText('287 082')).toHaveStyle({color: '#B4500A'});
  });

  test('changes its code exactly at rollover', async () => {
    await launchApp({accounts});

    await advanceTime(20_000);

    expect(getRow('amy@test')).toHaveAccessibleName('Example, amy@test, 3 5 9 1 5 2');
  });

  test('offers its actions to a screen reader', async () => {
    await launchApp({accounts: createAccounts(2)});

    const actions = getRow('user0@test').props.accessibilityActions.map(action => action.label);

    expect(actions).toEqual(['Copy', 'Edit', 'Pin', 'Move up', 'Move down', 'Delete']);
  });
});

describe('a tap', () => {
  test('copies the code without a space, to expire with its period', async () => {
    jest.setSystemTime(10_000);
    const {clipboard} = await launchApp({accounts: [createAccount({period: 60})]});

    await tapRow('amy@test');

    expect(clipboard.getLastEntry()).toEqual({text: '755224', expiresAtMs: 60_000});
  });

  test('confirms with a toast, a highlight and a haptic', async () => {
    const {playedHaptics} = await launchApp({accounts});

    await tapRow('amy@test');

    expect(screen.getByText('Copied — expires in 20s')).toBeOnTheScreen();
    expect(within(getRow('amy@test')).getByTestId('row-highlight')).toBeOnTheScreen();
    expect(playedHaptics).toEqual(['success']);
  });

  test('announces the toast', async () => {
    await launchApp({accounts});

    await tapRow('amy@test');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Copied — expires in 20s',
    );
  });

  test.each([
    [3, 0],
    [2, 1],
  ])('with %i s remaining shows %i warnings', async (remainingSeconds, warningCount) => {
    jest.setSystemTime(60_000 - remainingSeconds * 1000);
    await launchApp({accounts});

    await tapRow('amy@test');

    expect(screen.queryAllByText('Code changes soon')).toHaveLength(warningCount);
  });

  test('on a stale row copies and shows the current code', async () => {
    const {clipboard} = await launchApp({accounts});
    jest.setSystemTime(61_000);

    await tapRow('amy@test');

    expect(clipboard.getLastEntry()).toEqual({text: '359152', expiresAtMs: 90_000});
    expect(screen.getByText('359 152')).toBeOnTheScreen();
  });

  test('reports a clipboard failure', async () => {
    const {clipboard} = await launchApp({accounts});
    clipboard.copyText = () => Promise.reject(new Error('The clipboard is unavailable'));

    await tapRow('amy@test');

    expect(screen.getByText('Couldn’t copy the code. Try again.')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('finds one of 500 accounts', async () => {
    await launchApp({accounts: createAccounts(500)});

    await typeText('Search', 'USER499');

    expect(getRowLabels()).toEqual(['user499@test']);
  });

  test('without a result leads back to all accounts', async () => {
    await launchApp({accounts});
    await typeText('Search', 'missing');
    expect(screen.getByText('No account matches “missing”.')).toBeOnTheScreen();

    await pressButton('Show all accounts');

    expect(getRowLabels()).toEqual(['amy@test']);
  });

  test('hides the drag handles', async () => {
    await launchApp({accounts: createAccounts(2)});

    await typeText('Search', 'user');

    expect(screen.queryAllByTestId('drag-handle', {includeHiddenElements: true})).toEqual([]);
  });
});

describe('the order', () => {
  const dropRow = (from, to) =>
    runAction(() => fireEvent(screen.getByTestId('account-list'), 'reorder', {from, to}));

  test('a pinned account moves to the top', async () => {
    await launchApp({accounts: createAccounts(3)});

    await openRowMenu('user2@test');
    await pressButton('Pin');

    expect(getRowLabels()).toEqual(['user2@test', 'user0@test', 'user1@test']);
  });

  test('a dropped row keeps its position after a relaunch', async () => {
    const device = await launchApp({accounts: createAccounts(3)});

    await dropRow(0, 2);
    await relaunchApp(device);

    expect(getRowLabels()).toEqual(['user1@test', 'user2@test', 'user0@test']);
  });

  test('a drop that cannot be saved is undone and reported', async () => {
    failWrites(await launchApp({accounts: createAccounts(2)}));

    await dropRow(0, 1);

    expect(getRowLabels()).toEqual(['user0@test', 'user1@test']);
    expect(screen.getByText('Couldn’t save the change. Try again.')).toBeOnTheScreen();
  });

  test('Move up exchanges a row with the one above', async () => {
    await launchApp({accounts: createAccounts(3)});

    await runRowAction('user2@test', 'moveUp');

    expect(getRowLabels()).toEqual(['user0@test', 'user2@test', 'user1@test']);
  });
});

describe('Delete', () => {
  test('names the account and warns that two-factor sign-in stays on', async () => {
    await launchApp({accounts});

    await runRowAction('amy@test', 'delete');

    expect(
      screen.getByText(/^Example \(amy@test\) .* does not turn off two-factor sign-in/),
    ).toBeOnTheScreen();
  });

  test('keeps the account on Cancel', async () => {
    await launchApp({accounts});
    await runRowAction('amy@test', 'delete');

    await pressButton('Cancel');

    expect(getRowLabels()).toEqual(['amy@test']);
  });

  test('keeps the account when the commit fails', async () => {
    failWrites(await launchApp({accounts}));
    await runRowAction('amy@test', 'delete');

    await pressButton('Delete');

    expect(getRowLabels()).toEqual(['amy@test']);
  });
});
