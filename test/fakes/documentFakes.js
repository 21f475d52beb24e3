/**
 * Fakes of the `files`, `printer` and `sharing` services over one in-memory cache directory. A
 * "PDF" holds its source HTML. In each service, the members after the blank line are for tests.
 */
export function createDocumentFakes() {
  const contentsByUri = new Map();
  const printedDocuments = [];
  const sharedFiles = [];
  let pickedFile = null;

  function writeFile(uri, content) {
    contentsByUri.set(uri, content);
    return uri;
  }

  const files = {
    /** Resolves to the uri of the file, which replaces an export of the same name. */
    writeExport: async (fileName, text) =>
      writeFile(`file:///cache/exports/${fileName}`, text),
    async moveToExports(uri, fileName) {
      const content = contentsByUri.get(uri);
      contentsByUri.delete(uri);
      return files.writeExport(fileName, content);
    },
    /** Deletes exports, printed PDFs and the copies of picked files. */
    clearCachedFiles: async () => contentsByUri.clear(),
    /** Resolves to `{ uri, sizeBytes }`, or to null when the user cancels. */
    pickFile: async () => pickedFile,
    readText: async uri => contentsByUri.get(uri),

    listUris: () => [...contentsByUri.keys()],
    setPickedFile(text, sizeBytes = text.length) {
      pickedFile = { uri: writeFile('file:///cache/picked', text), sizeBytes };
    },
  };

  const printer = {
    /** Opens the system print dialog for US Letter, and also resolves when the user cancels. */
    async printHtml(html) {
      printedDocuments.push(html);
    },
    /** Resolves to the uri of a temporary US Letter PDF. */
    createPdf: async html =>
      writeFile('file:///cache/Print/document.pdf', html),

    printedDocuments,
  };

  const sharing = {
    /** Resolves to 'shared', 'canceled', or 'unknown' when the phone cannot tell those apart. */
    async shareFile({ uri, mimeType, title }) {
      sharedFiles.push({
        uri,
        mimeType,
        title,
        content: contentsByUri.get(uri),
      });
      return 'shared';
    },

    sharedFiles,
  };

  return { files, printer, sharing };
}
