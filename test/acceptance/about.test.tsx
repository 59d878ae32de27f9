import {screen} from '@testing-library/react-native';
import {version} from '../../package.json';
import {advanceTime, launchApp, pressButton} from './renderApp';

beforeEach(async () => {
  await launchApp();
  await pressButton('Settings');
  await pressButton('About');
});

test.each(['This app makes no network requests.', `Version ${version}`, /^MIT License/])(
  'shows %s',
  text => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('shows the current UTC time', async () => {
  await advanceTime(2000);

  expect(screen.getByText('1970-01-01 00:00:42 UTC')).toBeOnTheScreen();
});

test('leads to the text of each third-party licence', async () => {
  await pressButton('Third-party licences');
  await pressButton('valtio');

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
