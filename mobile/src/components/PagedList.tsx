import {
  LegendList,
  type LegendListProps,
  type LegendListRef,
} from '@legendapp/list/react-native';
import { useIsFocused } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { PullToRefreshProps } from '../device/basics';
import { useDevice } from '../device/device';
import { arrange } from '../theme/arrange';
import { sizes, space } from '../theme/tokens';
import { Hint } from './Hint';
import { LoadingShapes, type LoadingShape } from './LoadingShapes';
import { PillButton } from './PillButton';
import { rowByRow } from './Recovery';
import { ROWS_THAT_SCROLL, useFilledScreen } from './useFilledScreen';

export type Paging = {
  status: 'loading' | 'ready' | 'failed';
  hasMore?: boolean;
  loadMore?(): void;
  refresh?(): Promise<unknown>;
};

export type PagedListProps<Item> = Omit<
  LegendListProps<Item>,
  'data' | 'ListHeaderComponent' | 'renderItem' | 'children'
> & {
  ref?: Ref<LegendListRef>;
  data: readonly Item[];
  renderItem(row: { item: Item; index: number }): ReactElement | null;
  paging: Paging;
  shape: LoadingShape;
  empty: ReactElement;
  header?: ReactNode;
};

export function WithoutRows({
  paging,
  shape,
  empty,
}: Pick<PagedListProps<never>, 'paging' | 'shape' | 'empty'>) {
  if (paging.status === 'failed') {
    return (
      <Hint
        icon={CloudOff}
        title="Couldn’t load this"
        text="Check your connection, then try again."
        action={paging.refresh && { label: 'Retry', onPress: paging.refresh }}
      />
    );
  }
  return paging.status === 'loading' || paging.hasMore ? (
    <LoadingShapes shape={shape} />
  ) : (
    empty
  );
}

export function MoreRows({ paging }: { paging: Paging }) {
  return paging.hasMore ? (
    <View style={styles.more}>
      {paging.status === 'loading' ? (
        <ActivityIndicator aria-label="Loading more" />
      ) : (
        <PillButton
          compact
          look="quiet"
          {...(paging.status === 'failed'
            ? { label: 'Couldn’t load more. Retry', onPress: paging.refresh }
            : { label: 'Load more', onPress: paging.loadMore })}
        />
      )}
    </View>
  ) : null;
}

export function PagedList<Item>({
  paging,
  shape,
  empty,
  header,
  renderItem,
  ...list
}: PagedListProps<Item>) {
  const { PullToRefresh } = useDevice();
  const [refreshing, setRefreshing] = useState(false);
  // Under another screen the rows can have no height, and the list would page to its very end.
  const focused = useIsFocused();
  const gaveUp = useFilledScreen(list.data.length, {
    ...paging,
    hasMore: focused && paging.hasMore,
  });
  const scrolls = focused && list.data.length >= ROWS_THAT_SCROLL;
  const renderRow = useMemo(() => rowByRow(renderItem), [renderItem]);

  async function refresh() {
    setRefreshing(true);
    await paging.refresh?.();
    setRefreshing(false);
  }

  const drawList: PullToRefreshProps['children'] = control => (
    <LegendList
      recycleItems={false}
      onEndReached={scrolls ? paging.loadMore : undefined}
      onEndReachedThreshold={0.3}
      refreshControl={control}
      ListEmptyComponent={
        gaveUp ? (
          <Hint
            icon={EyeOff}
            title="Nothing to show yet"
            text="Everything so far is hidden or gone. There may be more further on."
            action={{ label: 'Load more', onPress: () => paging.loadMore?.() }}
          />
        ) : (
          <WithoutRows paging={paging} shape={shape} empty={empty} />
        )
      }
      ListFooterComponent={
        list.data.length > 0 ? <MoreRows paging={paging} /> : null
      }
      style={arrange.fill}
      {...list}
      renderItem={renderRow}
      ListHeaderComponent={<View>{header}</View>}
    />
  );

  return paging.refresh ? (
    <PullToRefresh refreshing={refreshing} onRefresh={refresh}>
      {drawList}
    </PullToRefresh>
  ) : (
    drawList()
  );
}

const styles = StyleSheet.create({
  more: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touch + space.xl,
  },
});
