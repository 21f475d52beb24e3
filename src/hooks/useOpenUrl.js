import { useServices } from '../context/ServicesContext';
import { useSnackbar } from '../context/SnackbarContext';

/** Returns `openUrl(url, failureMessage)`, which opens another app or says that it could not. */
export function useOpenUrl() {
  const { links } = useServices();
  const showSnackbar = useSnackbar();
  return (url, failureMessage = 'This phone could not open that link.') =>
    links.openUrl(url).catch(() => showSnackbar({ message: failureMessage }));
}
