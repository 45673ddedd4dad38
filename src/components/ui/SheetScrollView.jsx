import { useEffect, useRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

const LABEL_CLEARANCE = 48;

/** A sheet's scrolling content. The keyboard shortens the sheet, so the focused input is then scrolled into view. */
export function SheetScrollView({ contentStyle, children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      input?.measureLayout(contentRef.current, (left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(top - LABEL_CLEARANCE, 0) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
