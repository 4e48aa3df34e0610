import { ScrollBody } from '../../components/ScrollBody';
import { MemberRow } from '../../features/members/components/MemberRow';
import { MemberSearch } from '../../features/members/components/MemberSearch';
import { Suggestions } from '../../features/members/components/Suggestions';
import { Page } from '../../features/shell/components/Page';

const renderMember = (id: string) => <MemberRow key={id} id={id} />;

export function SearchScreen() {
  return (
    <Page title="Find people">
      <ScrollBody>
        <MemberSearch autoFocus renderMember={renderMember}>
          <Suggestions />
        </MemberSearch>
      </ScrollBody>
    </Page>
  );
}
