import { useEffect, useState, type ReactElement } from 'react';
import type { CallableInput } from '@porchlight/domain/callables';
import { pairId } from '@porchlight/domain/ids';
import { followTable, memberRef } from '../../../api/members';
import { PagedList } from '../../../components/PagedList';
import { useRuntime, useStored } from '../../../store/hooks';
import { selectWanted } from '../../../store/selectors';
import { useCall } from '../../../store/useCall';
import { arrange } from '../../../theme/arrange';
import { MemberRow } from './MemberRow';

type Request = CallableInput<'listMembers'>;
type MemberListProps = Pick<Request, 'list' | 'id'> & { empty: ReactElement };

const renderMember = ({ item }: { item: string }) => (
  <MemberRow id={item} style={arrange.gutter} />
);

/** The member's own follow or answer, while it may not have reached the server's list. */
const useOwnMark = ({ list, id }: Request) =>
  useStored(state =>
    list === 'following'
      ? undefined
      : selectWanted(state, list === 'going' ? 'rsvp' : 'follow', id)?.write.on,
  );

export function MemberList({ empty, ...request }: MemberListProps) {
  const { me, rows } = useRuntime();
  const [{ earlier, after }, setPage] = useState<
    Pick<Request, 'after'> & { earlier: string[] }
  >({ earlier: [] });
  const { result, paging } = useCall('listMembers', { ...request, after });
  const ownMark = useOwnMark(request);
  const listed = [...earlier, ...(result?.memberIds ?? [])].filter(
    id => id !== me || ownMark === undefined,
  );
  const ids = [...new Set(ownMark ? [me, ...listed] : listed)];

  useEffect(
    () =>
      result &&
      rows.retain(
        result.memberIds.flatMap(id => [
          memberRef(id),
          { table: followTable, id: pairId(me, id) },
        ]),
      ),
    [rows, me, result],
  );

  return (
    <PagedList
      shape="rows"
      data={ids}
      keyExtractor={String}
      renderItem={renderMember}
      empty={empty}
      paging={{
        ...paging,
        hasMore: !!(result ? result.next : after),
        loadMore: () =>
          paging.status === 'ready' &&
          result?.next &&
          setPage({ earlier: listed, after: result.next }),
      }}
    />
  );
}
