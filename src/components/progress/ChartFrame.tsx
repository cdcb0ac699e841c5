import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

/** gifted-charts draws this much above its `height`. */
export const TOP_PADDING = 10;

interface Props {
  height: number;
  /** The chart's text alternative. */
  summary: string;
  children: (width: number) => ReactNode;
}

/** Gives a chart its width in points, and stands in for it with screen readers. */
export function ChartFrame({ height, summary, children }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        {width > 0 && children(width)}
      </View>
    </View>
  );
}
