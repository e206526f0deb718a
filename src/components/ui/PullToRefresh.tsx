import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useTheme } from '@/theme/theme';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh(): Promise<unknown>;
}

/** A `refreshControl`. Android passes the scroll view in as `children`, so the other props are forwarded. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps) {
  const { colors } = useTheme();
  const refresh = useAsyncAction(onRefresh);
  return (
    <RefreshControl
      {...controlProps}
      refreshing={refresh.isPending}
      onRefresh={refresh.runAction}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
