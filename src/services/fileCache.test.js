import { fileCache } from './fileCache';

const mockDirectoryNames = new Set(['ImageManipulator', 'ImagePicker', 'UserFiles', 'WebKit']);

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn((parent, name) => ({
    exists: mockDirectoryNames.has(name),
    delete: () => mockDirectoryNames.delete(name),
  })),
}));

test("removes every directory that holds the user's photos or reports", async () => {
  await fileCache.clear();

  expect([...mockDirectoryNames]).toEqual(['WebKit']);
});
