import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import Hand from 'lucide-react-native/icons/hand';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { ownerOf } from '@porchlight/domain/ids';
import { Hint } from '../../../components/Hint';
import { JumpPill } from '../../../components/JumpPill';
import {
  MoreRows,
  WithoutRows,
  type Paging,
} from '../../../components/PagedList';
import { rowByRow } from '../../../components/Recovery';
import { useMe } from '../../../store/hooks';
import { arrange } from '../../../theme/arrange';
import { space } from '../../../theme/tokens';
import { logFailure } from '../../../utils/errors';
import type { Line } from '../lib/useConversation';
import { Bubble } from './Bubble';

// As a share of the list's height.
const NEAR_END = 0.3;

const keyOf = ({ id }: Line) => id;
const renderLine = rowByRow(({ item }: { item: Line }) => <Bubble {...item} />);

const isNearEnd = ({
  contentSize,
  contentOffset,
  layoutMeasurement,
}: NativeScrollEvent) =>
  contentSize.height - contentOffset.y <=
  layoutMeasurement.height * (1 + NEAR_END);

export function MessageList({
  lines,
  paging,
}: {
  lines: Line[];
  paging: Paging;
}) {
  const list = useRef<LegendListRef>(null);
  const lastId = lines.at(-1)?.id ?? '';
  const ownLastId = ownerOf(lastId) === useMe() ? lastId : null;
  /** The last message at the moment when the reader scrolled away from the end. */
  const [leftAt, setLeftAt] = useState<string | null>(null);

  const jumpToEnd = () => {
    list.current
      ?.scrollToEnd({ animated: false })
      .catch(logFailure('scrolling'));
  };
  useEffect(() => (ownLastId ? jumpToEnd() : undefined), [ownLastId]);

  return (
    <View style={arrange.fill}>
      {lines.length === 0 ? (
        <WithoutRows
          paging={paging}
          shape="bubbles"
          empty={
            <Hint
              icon={Hand}
              title="Say hello"
              text="Only the two of you can read this conversation."
            />
          }
        />
      ) : (
        <LegendList
          ref={list}
          data={lines}
          keyExtractor={keyOf}
          renderItem={renderLine}
          recycleItems={false}
          estimatedItemSize={64}
          alignItemsAtEnd
          initialScrollAtEnd
          maintainScrollAtEnd
          maintainScrollAtEndThreshold={NEAR_END}
          maintainVisibleContentPosition
          onStartReached={paging.loadMore}
          onScroll={({ nativeEvent }) =>
            setLeftAt(isNearEnd(nativeEvent) ? null : (leftAt ?? lastId))
          }
          ListHeaderComponent={<MoreRows paging={paging} />}
          contentContainerStyle={styles.content}
          style={arrange.fill}
        />
      )}
      {leftAt && leftAt !== lastId && !ownLastId && (
        <JumpPill label="New messages" to="bottom" onPress={jumpToEnd} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.sm } });
