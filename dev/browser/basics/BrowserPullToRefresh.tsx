import { useRef, type TouchEvent } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import type { PullToRefreshProps } from '../../../mobile/src/device/basics';

const PULL_DISTANCE = 80;

const heightOf = (event: TouchEvent) => event.changedTouches[0]?.clientY ?? 0;

const isScrolled = ({ nativeEvent }: TouchEvent) =>
  nativeEvent
    .composedPath()
    .some(target => target instanceof Element && target.scrollTop > 0);

/** A downward swipe that starts at the top of the list. It needs touch, or the browser's emulation of it. */
export function BrowserPullToRefresh({
  refreshing,
  onRefresh,
  children,
}: PullToRefreshProps) {
  const startedAt = useRef(Infinity);
  return (
    <div
      style={column}
      onTouchStart={event =>
        (startedAt.current = isScrolled(event) ? Infinity : heightOf(event))
      }
      onTouchEnd={event =>
        heightOf(event) - startedAt.current > PULL_DISTANCE && onRefresh()
      }
    >
      {refreshing && <ActivityIndicator aria-label="Refreshing" />}
      {children()}
    </div>
  );
}

const column = {
  display: 'flex',
  flex: 1,
  flexDirection: 'column',
  minHeight: 0,
} as const;
