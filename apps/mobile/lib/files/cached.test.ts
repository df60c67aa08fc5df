import { shareAsync } from 'expo-sharing';
import { signIn } from '../../testing/app';
import { disk, streamed } from '../../testing/disk';
import { signOut } from '../account/sign-out';
import { shareFile } from './share-file';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('../../testing/disk').fileSystem);

test('signing out removes exported and picked files, and nothing else', async () => {
  const { id } = await signIn();
  disk
    .add('cache/DocumentPicker/records.json')
    .add('cache/ImagePicker/1.jpg')
    .add('cache/font.otf');
  await shareFile('doses.csv', 'text/csv', 'Ramipril');
  expect(disk).toContain(shareAsync.mock.lastCall[0]);
  await signOut(id);
  expect([...disk]).toEqual(['cache/font.otf']);
});

test('a stream is written whole before it is shared, and one that fails is not shared', async () => {
  const streamOf = (end) =>
    new ReadableStream({
      start(controller) {
        for (const byte of [1, 2]) controller.enqueue(Uint8Array.of(byte));
        end(controller);
      },
    });
  shareAsync.mockReset().mockImplementation(() => expect(streamed).toEqual([1, 2]));
  await shareFile(
    'account.json',
    'application/json',
    streamOf((stream) => stream.close()),
  );
  const broken = streamOf((stream) => stream.error(new Error('cut')));
  await expect(shareFile('account.json', 'application/json', broken)).rejects.toThrow('cut');
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a stream that stops halfway is given up', async () => {
  jest.useFakeTimers();
  const outcome = shareFile('account.json', 'application/json', new ReadableStream()).catch(
    (error) => error,
  );
  await jest.advanceTimersByTimeAsync(600_000);
  jest.useRealTimers();
  expect(await outcome).toMatchObject({ code: 'unreachable' });
});
