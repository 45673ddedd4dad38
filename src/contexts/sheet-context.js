import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SheetContext = createContext(() => {});

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SheetContext value={setOpenSheetCount}>
      <Portal.Host>
        <View
          aria-hidden={openSheetCount > 0}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </SheetContext>
  );
}

/** Counts the caller as an open sheet while it is mounted. */
export function useSheetRegistration() {
  const setOpenSheetCount = use(SheetContext);
  useEffect(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [setOpenSheetCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
