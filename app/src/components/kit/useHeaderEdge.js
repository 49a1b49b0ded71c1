import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { use, useCallback, useRef } from 'react';
import { HeaderEdgeContext } from '../../contexts/OverlayContext.js';

/** An `onLayout` for a header, which keeps toasts below it while its screen is in front. */
export function useHeaderEdge() {
  const report = use(HeaderEdgeContext);
  const screen = useNavigation();
  const height = useRef(0);

  useFocusEffect(
    useCallback(() => {
      if (height.current) report(height.current);
    }, [report])
  );

  return ({ nativeEvent }) => {
    height.current = nativeEvent.layout.height;
    if (screen.isFocused()) report(height.current);
  };
}
