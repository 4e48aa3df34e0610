import EyeOff from 'lucide-react-native/icons/eye-off';
import { Hint } from '../../../components/Hint';
import { WithoutRows } from '../../../components/PagedList';
import { health } from '../../../store/health';
import { useRuntime, useStored } from '../../../store/hooks';
import { useRoutes } from '../../../utils/routes';

type AbsentProps = { loading: boolean; title: string; text?: string };

/** What a screen about one thing shows while that thing is loading, unreachable or gone. */
export function Absent({
  loading,
  title,
  text = 'It may have been deleted or hidden.',
}: AbsentProps) {
  const { goBack } = useRoutes();
  const { rows } = useRuntime();
  const waiting = useStored(health.selectors.isOffline) ? 'failed' : 'loading';
  return (
    <WithoutRows
      shape="cards"
      paging={{
        status: loading ? waiting : 'ready',
        refresh: async () => rows.restart(),
      }}
      empty={
        <Hint
          icon={EyeOff}
          title={title}
          text={text}
          action={{ label: 'Go back', onPress: goBack }}
        />
      }
    />
  );
}
