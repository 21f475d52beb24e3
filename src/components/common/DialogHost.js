import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SetDialogCountContext = createContext(null);

/** Renders dialogs above `children`, and hides `children` from screen readers while one is open. */
export function DialogHost({ children }) {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <SetDialogCountContext value={setDialogCount}>
      <Portal.Host>
        <View
          aria-hidden={dialogCount > 0}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </SetDialogCountContext>
  );
}

/** Counts the calling component as an open dialog while it is mounted. */
export function useDialogRegistration() {
  const setDialogCount = useContext(SetDialogCountContext);
  useEffect(() => {
    setDialogCount(count => count + 1);
    return () => setDialogCount(count => count - 1);
  }, [setDialogCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
