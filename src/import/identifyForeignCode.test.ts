import {identifyForeignCode} from './identifyForeignCode';

test.each([
  ['FIDO:/4362082892589599406005933589', 'passkey'],
  ['phonefactor://activate_account?code=204816327', 'microsoft'],
  ['https://login.microsoftonline.com/authenticatorApp/activateAccount?code=1', 'microsoft'],
  ['duo://AAAAAAAAAAAAAAAAAAAA-YXBpLWV4YW1wbGU', 'duo'],
  ['AAAAAAAAAAAAAAAAAAAA-YXBpLWV4YW1wbGU', 'duo'],
  ['https://m-00000000.duosecurity.com/activate/AAAA', 'duo'],
  [' oktaverify://dan@example.com/?t=token\n', 'okta'],
  ['lpaauth-migration://offline?data=AAAA', 'lastpass'],
  ['HTTP://EXAMPLE.COM', 'web_link'],
  ['https://example.com/m-0.duosecurity.com/', 'web_link'],
  ['WIFI:S:Home;T:WPA;P:password;;', 'unknown'],
  ['', 'unknown'],
])('%j is %s', (text, expected) => {
  expect(identifyForeignCode(text)).toBe(expected);
});
