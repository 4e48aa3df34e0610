import { View } from 'react-native';
import type { Place } from '@porchlight/domain/places';
import { MemberText } from '../../../components/MemberText';
import { useOverlays } from '../../../components/overlays';
import { PillButton } from '../../../components/PillButton';
import { Typography } from '../../../components/Typography';
import { useAction } from '../../../components/useAction';
import { useRuntime } from '../../../store/hooks';
import { arrange } from '../../../theme/arrange';
import { CategoryDisc } from '../../map/components/CategoryDisc';
import { PositionPicker } from '../../map/components/PositionPicker';
import { categoryLooks } from '../../map/lib/categories';
import { useName } from '../../members/lib/useName';
import { ReasonSheet } from './ReasonSheet';

export function PendingPlaceCard({ row: place }: { row: Place }) {
  const { call } = useRuntime();
  const { present } = useOverlays();
  const submitter = useName(place.createdBy);
  const approve = useAction(() => call('approvePlace', { placeId: place.id }));

  const reject = () =>
    present(close => (
      <ReasonSheet
        title={`Reject ${place.name}`}
        label="Reject place"
        onSubmit={reason =>
          call('approvePlace', { placeId: place.id, approve: false, reason })
        }
        onClose={close}
      />
    ));

  return (
    <View role="article" style={[arrange.card, arrange.listed]}>
      <View style={arrange.row}>
        <CategoryDisc category={place.category} />
        <View style={arrange.fill}>
          <MemberText variant="strong" text={place.name} />
          <Typography variant="caption" tone="muted">
            {categoryLooks[place.category].label} · suggested by {submitter}
          </Typography>
        </View>
      </View>
      <MemberText text={place.description} />
      <PositionPicker position={place} />
      <View style={arrange.wrap}>
        <PillButton
          compact
          label="Approve"
          busy={approve.busy}
          onPress={approve.run}
        />
        <PillButton compact look="danger" label="Reject" onPress={reject} />
      </View>
    </View>
  );
}
