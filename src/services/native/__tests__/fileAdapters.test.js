import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import {
  backupDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';
import { databaseFile } from '../databaseFile';
import { files } from '../files';

let mockDirectory;

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () =>
  require('../../../../test/native/expoFileSystemMock'),
);
jest.mock('expo-sqlite', () => ({
  backupDatabaseAsync: jest.fn(),
  deserializeDatabaseAsync: jest.fn(),
  openDatabaseAsync: jest.fn(),
  get defaultDatabaseDirectory() {
    return mockDirectory;
  },
}));

function createFile(relativePath, text = '') {
  const filePath = path.join(mockDirectory, relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, text);
  return pathToFileURL(filePath).href;
}

beforeEach(() => {
  mockDirectory = fs.mkdtempSync(path.join(tmpdir(), 'meadowlark-'));
  Paths.cache = pathToFileURL(mockDirectory).href;
});

afterEach(() => fs.rmSync(mockDirectory, { recursive: true }));

describe('files', () => {
  test('writeExport writes the text under the cache directory', async () => {
    const uri = await files.writeExport('backup.json', '{}');

    expect(uri).toBe(`${Paths.cache}/exports/backup.json`);
    expect(await files.readText(uri)).toBe('{}');
  });

  test('moveToExports replaces an export of the same name', async () => {
    await files.writeExport('summary.pdf', 'old');

    const uri = await files.moveToExports(
      createFile('Print/1.pdf', 'new'),
      'summary.pdf',
    );

    expect(await files.readText(uri)).toBe('new');
  });

  test('clearCachedFiles deletes only exports, printed PDFs and picked files', async () => {
    for (const directoryName of [
      'exports',
      'Print',
      'DocumentPicker',
      'images',
    ]) {
      createFile(`${directoryName}/file`);
    }

    await files.clearCachedFiles();

    expect(fs.readdirSync(mockDirectory)).toEqual(['images']);
  });

  test('clearCachedFiles resolves when the cache is empty', async () => {
    await expect(files.clearCachedFiles()).resolves.toBeUndefined();
  });

  test('pickFile measures the copy of the picked file', async () => {
    const uri = createFile('DocumentPicker/1.json', '12345');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });

    expect(await files.pickFile()).toEqual({ uri, sizeBytes: 5 });
  });

  test('pickFile resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });
});

describe('databaseFile', () => {
  test('opens meadowlark.db in the default directory', async () => {
    await databaseFile.openConnection();

    expect(openDatabaseAsync).toHaveBeenCalledWith('meadowlark.db');
  });

  test.each([[['', '-journal']], [['', '-wal', '-shm']]])(
    'deleteFile empties a directory with the suffixes %j',
    async suffixes => {
      suffixes.forEach(suffix => createFile(`meadowlark.db${suffix}`));

      await databaseFile.deleteFile();

      expect(fs.readdirSync(mockDirectory)).toEqual([]);
    },
  );
});

test('databaseFile.openMemoryConnection never shares a connection', async () => {
  await databaseFile.openMemoryConnection();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith(':memory:', {
    useNewConnection: true,
  });
});

describe('databaseFile.replaceFile', () => {
  const image = new Uint8Array([1]);
  let sourceDatabase;
  let destDatabase;

  beforeEach(() => {
    sourceDatabase = { closeAsync: jest.fn() };
    destDatabase = { closeAsync: jest.fn() };
    deserializeDatabaseAsync.mockResolvedValue(sourceDatabase);
    openDatabaseAsync.mockResolvedValue(destDatabase);
  });

  test('copies the image into the stored database', async () => {
    await databaseFile.replaceFile(image);

    expect(deserializeDatabaseAsync).toHaveBeenLastCalledWith(image);
    expect(openDatabaseAsync).toHaveBeenLastCalledWith('meadowlark.db');
    expect(backupDatabaseAsync).toHaveBeenLastCalledWith({
      sourceDatabase,
      destDatabase,
    });
  });

  test('closes both connections when the copy fails', async () => {
    backupDatabaseAsync.mockRejectedValueOnce(new Error('disk is full'));

    await expect(databaseFile.replaceFile(image)).rejects.toThrow(
      'disk is full',
    );

    expect(sourceDatabase.closeAsync).toHaveBeenCalled();
    expect(destDatabase.closeAsync).toHaveBeenCalled();
  });
});
