import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { Column } from '#components/atoms/Layout';

// Room for the field's error or hint.
const CLEARANCE = 40;

/** A screen's scrolling content. A field that the keyboard would hide is scrolled into view. */
export const Page = ({ children }) => {
  const scroller = useRef(null);
  const content = useRef(null);
  const viewport = useRef({ top: 0, height: 0 });

  useEffect(() => {
    const reveal = (x, y, width, height) => {
      const top = y + height + CLEARANCE - viewport.current.height;
      if (top > viewport.current.top) scroller.current.scrollTo({ y: top });
    };
    const listener = Keyboard.addListener('keyboardDidShow', () =>
      // Measuring fails for a field that is on another page.
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, reveal, () => {}),
    );
    return () => listener.remove();
  }, []);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
    >
      <Column ref={content} collapsable={false} padded gap="lg">
        {children}
      </Column>
    </ScrollView>
  );
};
