import {
  createContext,
  type ReactElement,
  type Ref,
  type RefObject,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import {
  type HostInstance,
  Platform,
  ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

import { calculateScrollOffset } from './scrollOffset';

interface FormScroller {
  scrollToField: (field: HostInstance) => void;
  /** Keeps `input` in view while the keyboard opens and the text grows. Null on blur. */
  setFocusedInput: (input: HostInstance | null) => void;
}

/** Null outside a FormScrollView. */
export const FormScrollerContext = createContext<FormScroller | null>(null);

/** iOS leaves the focused input under the keyboard when a scroll view shrinks. */
export function FormScrollView({
  ref,
  children,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  const focusedInputRef = useRef<HostInstance>(null);
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);

  const scroller = useMemo<FormScroller>(() => {
    function scrollToField(field: HostInstance): void {
      if (!contentRef.current) return;
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const y = calculateScrollOffset({ top, height }, viewportRef.current);
        if (y !== viewportRef.current.top) scrollRef.current?.scrollTo({ y });
      });
    }
    function setFocusedInput(input: HostInstance | null): void {
      // A browser scrolls to the focused input by itself.
      if (Platform.OS === 'web') return;
      focusedInputRef.current = input;
      if (input) scrollToField(input);
    }
    return { scrollToField, setFocusedInput };
  }, []);

  function scrollToFocusedInput(): void {
    if (focusedInputRef.current) scroller.scrollToField(focusedInputRef.current);
  }

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollToFocusedInput();
      }}
      onContentSizeChange={scrollToFocusedInput}
    >
      <FormScrollerContext value={scroller}>{children}</FormScrollerContext>
    </ScrollView>
  );
}
