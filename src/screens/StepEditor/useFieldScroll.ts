import {useRef, type RefObject} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';

import type {FieldName} from './useStepForm';

export interface FieldScroll {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  handleTextLayout(event: LayoutChangeEvent): void;
  scrollToField(fieldName: FieldName): void;
}

/** Scrolls a form whose first field is the markers and whose last is the notes. */
export function useFieldScroll(): FieldScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const textOffset = useRef(0);
  return {
    scrollRef,
    handleTextLayout: event => {
      textOffset.current = event.nativeEvent.layout.y;
    },
    scrollToField: fieldName =>
      fieldName === 'notes'
        ? scrollRef.current?.scrollToEnd()
        : scrollRef.current?.scrollTo({
            y: fieldName === 'text' ? textOffset.current : 0,
          }),
  };
}
