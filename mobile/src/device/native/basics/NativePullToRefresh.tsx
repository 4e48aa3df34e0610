import { RefreshControl } from 'react-native';
import { colors } from '../../../theme/tokens';
import type { PullToRefreshProps } from '../../basics';

export function NativePullToRefresh({
  children,
  ...refresh
}: PullToRefreshProps) {
  return children(
    <RefreshControl
      tintColor={colors.lamp}
      colors={[colors.lamp]}
      progressBackgroundColor={colors.raised}
      {...refresh}
    />,
  );
}
