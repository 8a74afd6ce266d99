import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import type {Size} from 'domain/arena/viewport.worklet';

/** Returns a view's last non-empty size, undefined before layout, and its `onLayout` handler. */
export function useLayoutSize(): [
  Size | undefined,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size>();

  function handleLayout(event: LayoutChangeEvent): void {
    const {width, height} = event.nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize(current =>
        current?.width === width && current.height === height
          ? current
          : {width, height},
      );
    }
  }

  return [size, handleLayout];
}
