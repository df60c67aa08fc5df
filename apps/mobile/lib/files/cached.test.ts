import { shareAsync } from 'expo-sharing';
import { signIn } from '../../testing/app';
import { signOut } from '../account/sign-out';
import { shareFile } from './share-file';

const mockDisk = new Set();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    inside = () => [...mockDisk].filter((path) => path.startsWith(`${this.uri}/`));
    get exists() {
      return this.inside().length > 0;
    }
    create() {}
    write = () => mockDisk.add(this.uri);
    delete = () => this.inside().forEach((path) => mockDisk.delete(path));
  }
  return { Paths: { cache: 'cache' }, File: Entry, Directory: Entry };
});

test('signing out removes exported and picked files, and nothing else', async () => {
  const { id } = await signIn();
  mockDisk
    .add('cache/DocumentPicker/records.json')
    .add('cache/ImagePicker/1.jpg')
    .add('cache/font.otf');
  await shareFile('doses.csv', 'text/csv', 'Ramipril');
  expect(mockDisk).toContain(shareAsync.mock.lastCall[0]);
  await signOut(id);
  expect([...mockDisk]).toEqual(['cache/font.otf']);
});
