function createObjectUrl(text, type) {
  return URL.createObjectURL(
    new Blob([text], { type: `${type};charset=utf-8` }),
  );
}

async function openHtml(html) {
  window.open(createObjectUrl(html, 'text/html'));
}

function downloadFile(fileName, text, mimeType) {
  Object.assign(document.createElement('a'), {
    href: createObjectUrl(text, mimeType),
    download: fileName,
  }).click();
}

function pickFile() {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    input.oncancel = () => resolve(null);
    input.onchange = () =>
      resolve({
        uri: URL.createObjectURL(input.files[0]),
        sizeBytes: input.files[0].size,
      });
    input.click();
  });
}

function speakText(text, { rate, onFinish }) {
  speechSynthesis.cancel();
  speechSynthesis.speak(
    Object.assign(new SpeechSynthesisUtterance(text), {
      rate,
      onend: onFinish,
    }),
  );
}

/** Makes the output of the fakes visible: documents open in a tab, backups download, text is spoken. */
export function connectBrowserFeatures(services) {
  async function shareFile({ uri, mimeType }) {
    const content = await services.files.readText(uri);
    if (mimeType === 'application/pdf') {
      openHtml(content);
    } else {
      downloadFile(uri.split('/').at(-1), content, mimeType);
    }
    return 'shared';
  }

  return {
    ...services,
    files: {
      ...services.files,
      pickFile,
      readText: async uri => (await fetch(uri)).text(),
    },
    printer: { ...services.printer, printHtml: openHtml },
    sharing: { shareFile },
    speech: { speakText, stopSpeech: () => speechSynthesis.cancel() },
  };
}
