import { type ReactNode, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

interface VirtualListCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/**
 * Delivers a layout event only to the current `onLayout` of a mounted cell. The event is asynchronous, and
 * FlashList 2.0 throws if it arrives for an index that the data has lost in the meantime.
 */
export function VirtualListCell({ index: _index, onLayout, ...viewProps }: VirtualListCellProps): ReactNode {
  const onLayoutRef = useRef<ViewProps['onLayout']>(undefined);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
