import { useEffect, useRef, useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { Divider } from 'react-native-paper';

const LABEL_CLEARANCE = 48;
// More than the divider's own height and any rounding.
const MIN_OVERFLOW = 4;

/**
 * A sheet's scrolling content, with a divider under it when it overflows. The
 * keyboard shortens the sheet, so the focused input is then scrolled into view.
 */
export function SheetScrollView({ contentStyle, children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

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
    <>
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(width, height) => setContentHeight(height)}
      >
        <View ref={contentRef} collapsable={false} style={contentStyle}>
          {children}
        </View>
      </ScrollView>
      {contentHeight - viewportHeight > MIN_OVERFLOW && <Divider bold />}
    </>
  );
}
