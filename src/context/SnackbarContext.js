import { createContext, useContext } from 'react';

export const SnackbarContext = createContext(null);

/** Returns `showSnackbar({ message, onUndo })`; `onUndo` is optional, and null hides the message. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}
