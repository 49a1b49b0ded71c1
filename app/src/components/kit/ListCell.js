import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/** FlashList throws if a row's size is reported after the row has gone, so late reports are dropped. */
export default function ListCell({ onLayout, index, ...props }) {
  const report = useRef(null);

  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = null);
  }, [onLayout]);

  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}
