import { PagedList, type PagedListProps } from '../../../components/PagedList';
import { arrange } from '../../../theme/arrange';
import { MemberRow } from './MemberRow';

const renderMember = ({ item }: { item: string }) => (
  <MemberRow id={item} style={arrange.gutter} />
);

export function MemberList(
  list: Pick<PagedListProps<string>, 'data' | 'paging' | 'empty'>,
) {
  return (
    <PagedList
      shape="rows"
      keyExtractor={String}
      renderItem={renderMember}
      {...list}
    />
  );
}
