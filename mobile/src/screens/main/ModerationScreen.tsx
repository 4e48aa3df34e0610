import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import { useState } from 'react';
import { View } from 'react-native';
import {
  caseQueue,
  caseTable,
  logTable,
  moderationLog,
  suspensions,
  suspensionTable,
} from '../../api/moderation';
import { pendingPlaces, pendingPlaceTable } from '../../api/places';
import { Choices } from '../../components/Choices';
import { badgeText } from '../../components/CountBadge';
import { Hint } from '../../components/Hint';
import { useOverlays } from '../../components/overlays';
import { RoundButton } from '../../components/RoundButton';
import { CodeBatchSheet } from '../../features/invites/components/CodeBatchSheet';
import { CaseCard } from '../../features/moderation/components/CaseCard';
import { PendingPlaceCard } from '../../features/moderation/components/PendingPlaceCard';
import {
  LogCard,
  SuspensionCard,
} from '../../features/moderation/components/RecordCards';
import { useModerationCounts } from '../../features/moderation/lib/useModerationCounts';
import { Page } from '../../features/shell/components/Page';
import { RowList } from '../../features/shell/components/RowList';
import { arrange } from '../../theme/arrange';

const allClear = (text: string) => (
  <Hint icon={ShieldCheck} title="All clear" text={text} />
);

const choice = (value: string, count = 0) => ({
  value,
  label: count > 0 ? `${value} ${badgeText(count)}` : value,
});

export function ModerationScreen() {
  const { present } = useOverlays();
  const { cases, places } = useModerationCounts();
  const [section, setSection] = useState('Reports');
  const sections = [
    choice('Reports', cases),
    choice('Places', places),
    choice('Suspended'),
    choice('Log'),
  ];

  const makeCodes = () => present(close => <CodeBatchSheet onClose={close} />);

  return (
    <Page
      title="Moderation"
      actions={
        <RoundButton
          label="Make invite codes"
          icon={TicketPlus}
          onPress={makeCodes}
        />
      }
    >
      <View style={arrange.listed}>
        <Choices
          label="Section"
          options={sections}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'Reports' && (
        <RowList
          source={caseQueue}
          table={caseTable}
          Card={CaseCard}
          empty={allClear('No reports are waiting.')}
        />
      )}
      {section === 'Places' && (
        <RowList
          source={pendingPlaces()}
          table={pendingPlaceTable}
          Card={PendingPlaceCard}
          empty={allClear('No places are waiting.')}
        />
      )}
      {section === 'Suspended' && (
        <RowList
          source={suspensions}
          table={suspensionTable}
          Card={SuspensionCard}
          empty={allClear('Nobody is suspended.')}
        />
      )}
      {section === 'Log' && (
        <RowList
          source={moderationLog}
          table={logTable}
          Card={LogCard}
          empty={allClear('Every act of a moderator will be listed here.')}
        />
      )}
    </Page>
  );
}
