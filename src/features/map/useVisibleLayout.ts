import {useState} from 'react';
import type {LayoutChangeEvent, LayoutRectangle} from 'react-native';

/** Returns a view's layout and its `onLayout` handler. It ignores the empty layout of a hidden screen. */
export function useVisibleLayout(): [
  LayoutRectangle | undefined,
  (event: LayoutChangeEvent) => void,
] {
  const [layout, setLayout] = useState<LayoutRectangle>();
  return [
    layout,
    ({nativeEvent}) => {
      if (nativeEvent.layout.width > 0) setLayout(nativeEvent.layout);
    },
  ];
}
