import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-print and expo-document-picker name the other two.
const CACHE_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'Print',
  'DocumentPicker',
];

function prepareExportFile(fileName) {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const files = {
  async writeExport(fileName, text) {
    const file = prepareExportFile(fileName);
    file.write(text);
    return file.uri;
  },
  async moveToExports(uri, fileName) {
    const destination = prepareExportFile(fileName);
    await new File(uri).move(destination, { overwrite: true });
    return destination.uri;
  },
  async clearCachedFiles() {
    for (const directoryName of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) {
        directory.delete();
      }
    }
  },
  // There is no type filter, because mail and storage apps give a JSON file various MIME types.
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({
      copyToCacheDirectory: true,
    });
    if (canceled) {
      return null;
    }
    const [{ uri }] = assets;
    return { uri, sizeBytes: new File(uri).size };
  },
  readText: async uri => new File(uri).text(),
};
