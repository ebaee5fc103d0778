import {type RefObject, useEffect, useEffectEvent, useRef} from 'react';
import {
  type ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from 'react-native';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

/** The height of the hint or error under a field. */
const FIELD_MARGIN = 36;

/**
 * The props that keep a scroll view's focused field above the keyboard. iOS
 * does not do this for a multiline field, nor Android for its error text.
 */
export function useFocusedFieldScroll(): ScrollViewProps & {
  ref: RefObject<ScrollView | null>;
} {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const viewportRef = useRef({offset: 0, height: 0});
  const isKeyboardVisible = useIsKeyboardVisible();

  const scrollToField = (): void => {
    if (!isKeyboardVisible) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = top + height + FIELD_MARGIN - viewportRef.current.height;
        if (y > viewportRef.current.offset) {
          scrollRef.current?.scrollTo({y});
        }
      },
      // The measurement fails for a field outside the scroll view.
      () => {},
    );
  };

  const handleKeyboardChange = useEffectEvent(scrollToField);
  useEffect(() => handleKeyboardChange(), [isKeyboardVisible]);

  return {
    ref: scrollRef,
    innerViewRef: contentRef,
    scrollEventThrottle: 16,
    onScroll: ({nativeEvent}) => {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout: ({nativeEvent}) => {
      viewportRef.current.height = nativeEvent.layout.height;
      scrollToField();
    },
    onContentSizeChange: scrollToField,
  };
}
