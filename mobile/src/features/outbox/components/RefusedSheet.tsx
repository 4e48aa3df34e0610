import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { MemberText } from '../../../components/MemberText';
import { Sheet } from '../../../components/Sheet';
import { Typography } from '../../../components/Typography';
import { useStored } from '../../../store/hooks';
import { arrange } from '../../../theme/arrange';
import { describeWrite, selectFailed } from '../lib/unsent';
import { Delivery } from './Delivery';

export function RefusedSheet({ onClose }: { onClose(): void }) {
  const items = useStored(selectFailed, shallowEqual);

  return (
    <Sheet title="Not sent" onClose={onClose}>
      {items.length === 0 && (
        <Typography tone="muted">Nothing needs your attention.</Typography>
      )}
      {items.map(item => {
        const { noun, words } = describeWrite(item.write);
        return (
          <View key={item.id} style={arrange.card}>
            <Typography variant="overline" tone="muted">
              {noun}
            </Typography>
            <MemberText text={words} numberOfLines={4} />
            <Delivery item={item} />
          </View>
        );
      })}
    </Sheet>
  );
}
