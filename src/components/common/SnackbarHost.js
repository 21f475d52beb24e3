import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { SnackbarContext } from '../../context/SnackbarContext';
import { ThemeScope } from '../../context/ThemeContext';
import { Snackbar } from './Snackbar';

const DURATION_MS = 8000;
const MAX_TEXT_SCALE = 1.5;

/** Shows the latest message passed to `useSnackbar()` above `children`. */
export function SnackbarHost({ initialMessage, children }) {
  const { accessibility } = useServices();
  const [snackbar, setSnackbar] = useState(
    initialMessage ? { message: initialMessage } : null,
  );

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    accessibility.announceMessage(snackbar.message);
    const timeoutId = setTimeout(() => setSnackbar(null), DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [accessibility, snackbar]);

  return (
    <SnackbarContext value={setSnackbar}>
      {children}
      <ThemeScope maxTextScale={MAX_TEXT_SCALE}>
        {snackbar && (
          <Snackbar {...snackbar} onDismiss={() => setSnackbar(null)} />
        )}
      </ThemeScope>
    </SnackbarContext>
  );
}
