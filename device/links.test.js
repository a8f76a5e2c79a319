import * as Linking from 'expo-linking';
import { links } from './links';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(async () => 'content://mail/launch%20file'),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

test('the launch file is reported with its URI unchanged', async () => {
  const listener = jest.fn();
  links.subscribeToFiles(listener);
  await Promise.resolve();
  expect(listener.mock.calls).toEqual([['content://mail/launch%20file']]);
});

test('the file of a recreated activity is reported too', async () => {
  const listener = jest.fn();
  links.subscribeToFiles(() => {});
  Linking.getInitialURL.mockResolvedValueOnce('content://mail/second');
  links.subscribeToFiles(listener);
  await Promise.resolve();
  expect(listener.mock.calls).toEqual([['content://mail/second']]);
});

test('only content and file URIs are reported', () => {
  const listener = jest.fn();
  links.subscribeToFiles(listener);
  const [, emit] = Linking.addEventListener.mock.lastCall;
  for (const url of ['https://shop.example/a.giftlist', 'file:///Inbox/a.giftlist']) emit({ url });
  expect(listener.mock.calls).toEqual([['file:///Inbox/a.giftlist']]);
});
