import { useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { sharePdf } from '../../services/sharePdf';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Notice } from '../common/Notice';

const BUSY_LABEL = 'Preparing…';
const FAILURE_MESSAGES = {
  print: 'This did not print. Please try again.',
  share:
    'The PDF was not shared. Your phone may be low on storage. Please try again.',
};

/**
 * Print and Share PDF buttons. `renderHtml()` returns the document's source. `fileName` includes
 * the .pdf extension, and `title` names the share sheet.
 */
export function DocumentActions({ renderHtml, fileName, title }) {
  const services = useServices();
  const [{ pendingAction, failedAction }, setStatus] = useState({});
  // Two taps can arrive before the render that disables the buttons.
  const isRunning = useRef(false);

  function printDocument() {
    return services.printer.printHtml(renderHtml());
  }

  function shareDocument() {
    return sharePdf(services, { html: renderHtml(), fileName, title });
  }

  async function runAction(action, exportDocument) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setStatus({ pendingAction: action });
    try {
      await exportDocument();
      setStatus({});
    } catch {
      setStatus({ failedAction: action });
    }
    isRunning.current = false;
  }

  return (
    <>
      {failedAction && (
        <Notice tone="red" message={FAILURE_MESSAGES[failedAction]} isAlert />
      )}
      <ButtonRow weights={[1, 2]}>
        <Button
          label={pendingAction === 'print' ? BUSY_LABEL : 'Print'}
          icon="printer"
          variant="outlined"
          isDisabled={Boolean(pendingAction)}
          onPress={() => runAction('print', printDocument)}
        />
        <Button
          label={pendingAction === 'share' ? BUSY_LABEL : 'Share PDF'}
          icon="export-variant"
          isDisabled={Boolean(pendingAction)}
          onPress={() => runAction('share', shareDocument)}
        />
      </ButtonRow>
    </>
  );
}
