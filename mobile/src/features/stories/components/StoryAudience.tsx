import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { audienceTable } from '../../../api/stories';
import { MoreRows } from '../../../components/PagedList';
import { PillButton } from '../../../components/PillButton';
import { useOverlays } from '../../../components/overlays';
import { Sheet } from '../../../components/Sheet';
import { Typography } from '../../../components/Typography';
import { useRow, useStored } from '../../../store/hooks';
import { selectHidden } from '../../../store/selectors';
import { useOpenProfile } from '../../../utils/routes';
import { counted } from '../../../utils/wording';
import { MemberRow } from '../../members/components/MemberRow';

const PAGE_SIZE = 30;

function ViewersSheet({
  viewerIds,
  onClose,
}: {
  viewerIds: string[];
  onClose(): void;
}) {
  const openProfile = useOpenProfile();
  const [shown, setShown] = useState(PAGE_SIZE);

  function open(memberId: string) {
    onClose();
    openProfile(memberId);
  }

  return (
    <Sheet title="Seen by" onClose={onClose}>
      <Typography tone="muted">
        {viewerIds.length > 0 ? 'Only you can see this.' : 'Nobody yet.'}
      </Typography>
      {viewerIds.slice(0, shown).map(id => (
        <MemberRow key={id} id={id} action={null} onPress={open} />
      ))}
      <MoreRows
        paging={{
          status: 'ready',
          hasMore: viewerIds.length > shown,
          loadMore: () => setShown(shown + PAGE_SIZE),
        }}
      />
    </Sheet>
  );
}

export function StoryAudience({ storyId }: { storyId: string }) {
  const { present } = useOverlays();
  const hidden = useStored(selectHidden);
  const viewerIds = (useRow(audienceTable, storyId)?.viewerIds ?? []).filter(
    id => !hidden.includes(id),
  );

  const showViewers = () =>
    present(close => <ViewersSheet viewerIds={viewerIds} onClose={close} />);

  return (
    <PillButton
      look="quiet"
      icon={Eye}
      label={counted(viewerIds.length, 'view')}
      onPress={showViewers}
    />
  );
}
