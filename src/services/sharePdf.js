/** Renders `html` to a PDF named `fileName` in the cache directory, and opens the share sheet. */
export async function sharePdf(
  { printer, files, sharing },
  { html, fileName, title },
) {
  const temporaryUri = await printer.createPdf(html);
  const uri = await files.moveToExports(temporaryUri, fileName);
  return sharing.shareFile({ uri, mimeType: 'application/pdf', title });
}
