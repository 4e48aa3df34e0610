import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { limits } from '@porchlight/domain/limits';
import { foldForSearch } from '@porchlight/domain/search';
import { firstCharacters } from '@porchlight/domain/text';
import { Field } from '../../../components/Field';
import { Hint } from '../../../components/Hint';
import { WithoutRows } from '../../../components/PagedList';
import { useCall } from '../../../store/useCall';

const TYPING_PAUSE_MS = 250;

type MemberSearchProps = {
  renderMember(id: string): ReactNode;
  /** Shown until something is typed. */
  children: ReactNode;
  autoFocus?: boolean;
};

function Results({
  query,
  renderMember,
}: Pick<MemberSearchProps, 'renderMember'> & { query: string }) {
  const { result, paging } = useCall(
    'searchMembers',
    { query },
    TYPING_PAUSE_MS,
  );
  return result?.memberIds.length ? (
    <View>{result.memberIds.map(renderMember)}</View>
  ) : (
    <WithoutRows
      paging={paging}
      shape="rows"
      empty={
        <Hint
          icon={SearchX}
          title="Nobody found"
          text="Try the start of their name or handle."
        />
      }
    />
  );
}

export function MemberSearch({
  renderMember,
  children,
  autoFocus,
}: MemberSearchProps) {
  const { control } = useForm({ defaultValues: { query: '' } });
  const query = firstCharacters(
    useWatch({ control, name: 'query' }).trim(),
    limits.searchQuery,
  );

  return (
    <>
      <Field
        control={control}
        name="query"
        label="Name or handle"
        kind="verbatim"
        returnKeyType="search"
        autoFocus={autoFocus}
      />
      {foldForSearch(query) || query.includes('_') ? (
        <Results query={query} renderMember={renderMember} />
      ) : (
        children
      )}
    </>
  );
}
