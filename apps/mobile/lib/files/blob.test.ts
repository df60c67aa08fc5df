import { blobAt, readInChunks } from './blob';

const mockHandle = {
  left: 2.5 * 2 ** 20,
  readBytes(most) {
    const length = Math.min(most, this.left);
    this.left -= length;
    return new Uint8Array(length);
  },
  close: jest.fn(),
};
jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  File: class {
    open = () => mockHandle;
  },
}));

test('a picked file is read a megabyte at a time, and closed', async () => {
  const megabytes = [];
  await readInChunks(await blobAt('account.json'), ({ length }) =>
    megabytes.push(length / 2 ** 20),
  );
  expect(megabytes).toEqual([1, 1, 0.5]);
  expect(mockHandle.close).toHaveBeenCalledTimes(1);
});
