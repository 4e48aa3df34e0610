import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { otherOfPair } from '@porchlight/domain/ids';
import { ownFollows } from '../../../api/members';
import { inbox } from '../../../api/messages';
import { Hint } from '../../../components/Hint';
import { WithoutRows } from '../../../components/PagedList';
import { Sheet } from '../../../components/Sheet';
import { useMe } from '../../../store/hooks';
import { useList } from '../../../store/useList';
import { MemberRow } from '../../members/components/MemberRow';
import { MemberSearch } from '../../members/components/MemberSearch';

type PeoplePickerProps = {
  title: string;
  onPick(memberId: string): void;
  onClose(): void;
};

/** Chooses someone to write to: recent conversations, those one follows, or anyone by search. */
export function PeoplePicker({ title, onPick, onClose }: PeoplePickerProps) {
  const me = useMe();
  const recent = useList(inbox(me));
  const followed = useList(ownFollows(me));
  const known = [...new Set([...recent.ids, ...followed.ids].map(otherOfPair))];

  function pick(memberId: string) {
    onClose();
    onPick(memberId);
  }

  const renderMember = (id: string) =>
    id !== me && <MemberRow key={id} id={id} action={null} onPress={pick} />;

  return (
    <Sheet title={title} onClose={onClose}>
      <MemberSearch renderMember={renderMember}>
        {known.length > 0 ? (
          <View>{known.map(renderMember)}</View>
        ) : (
          <WithoutRows
            paging={followed.paging}
            shape="rows"
            empty={
              <Hint
                icon={Users}
                title="Find someone"
                text="Search for any member by name or handle."
              />
            }
          />
        )}
      </MemberSearch>
    </Sheet>
  );
}
