import { useContext } from 'react';
import { RefreshControl } from 'react-native';
import { spacing } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useBusyAction } from '@/hooks/useBusyAction';
import { useColors } from '@/hooks/useColors';
import { refetchMountedQueries } from '@/store/revalidation';
import { BodyInsetsContext } from './Screen';

/** The padding and pull-to-refresh that ScrollBody and ListBody share. */
export function useBodyProps() {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { bottom, footerHeight } = useContext(BodyInsetsContext);
  const [refresh, isRefreshing] = useBusyAction(() => dispatch(refetchMountedQueries(Date.now())));

  return {
    footerHeight,
    padding: {
      paddingHorizontal: spacing.gutter,
      paddingTop: 16,
      paddingBottom: bottom + spacing.gutter,
    },
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        tintColor={colors.textMuted}
        colors={[colors.brandText]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}
