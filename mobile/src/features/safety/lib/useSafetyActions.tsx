import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { ownerOf } from '@porchlight/domain/ids';
import {
  caseIdOf,
  targetNames,
  type Complaint,
  type TargetType,
} from '@porchlight/domain/reports';
import { useOverlays, type MenuAction } from '../../../components/overlays';
import { habits } from '../../../store/habits';
import { useRuntime } from '../../../store/hooks';
import { selectMember } from '../../../store/overlay';
import { ReportSheet } from '../components/ReportSheet';
import { useBlock } from './useBlock';

/** The Report and Block entries of a menu. There are none for one's own things. */
export function useSafetyActions() {
  const { me, store, sender } = useRuntime();
  const { present, tell } = useOverlays();
  const block = useBlock();

  return (targetType: TargetType, targetId: string): MenuAction[] => {
    const authorId = ownerOf(targetId);
    const caseId = caseIdOf({ targetType, targetId });
    const label = `Report ${targetNames[targetType]}`;
    const name =
      selectMember(store.getState(), authorId)?.displayName ?? 'member';

    function send(complaint: Complaint) {
      sender.queue({ act: 'report', id: targetId, targetType, ...complaint });
      store.dispatch(habits.actions.reported(caseId));
      return block(
        authorId,
        'Thank you for your report. You can also block them. ',
      );
    }

    const report = () =>
      store.getState().habits.reportedCaseIds.includes(caseId)
        ? tell('You’ve already reported this.')
        : present(close => (
            <ReportSheet
              title={label}
              caseId={caseId}
              onSubmit={send}
              onClose={close}
            />
          ));

    return authorId === me
      ? []
      : [
          { label, icon: Flag, danger: true, onPress: report },
          {
            label: `Block ${name}`,
            icon: Ban,
            danger: true,
            onPress: () => block(authorId),
          },
        ];
  };
}
