import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { communityGrid } from '../../api/posts';
import { Hint } from '../../components/Hint';
import { useDevice } from '../../device/device';
import { PostList } from '../../features/posts/components/PostList';
import { usePostList } from '../../features/posts/lib/usePostList';
import {
  TabPage,
  useTabListPadding,
} from '../../features/shell/components/TabPage';
import { RingRow } from '../../features/stories/components/RingRow';
import { useRoutes } from '../../utils/routes';

export function GridScreen() {
  const { navigate } = useRoutes();
  const { mediaStore } = useDevice();
  const { ids, paging } = usePostList(communityGrid, kind => kind === 'photo');

  return (
    <TabPage
      title="Grid"
      create={
        mediaStore && {
          label: 'New story',
          icon: Camera,
          onPress: () => navigate('NewStory'),
        }
      }
    >
      <PostList
        shape="tiles"
        data={ids}
        paging={paging}
        header={<RingRow />}
        contentContainerStyle={useTabListPadding()}
        empty={
          <Hint
            icon={Images}
            title="No photos yet"
            text="Photos from the whole community gather here."
            action={{
              label: 'Create a post',
              onPress: () => navigate('Composer'),
            }}
          />
        }
      />
    </TabPage>
  );
}
