import { PagedList, type PagedListProps } from '../../../components/PagedList';
import { PostCard } from './PostCard';
import { PostTile } from './PostTile';

type Row = { item: string };

const layouts = {
  cards: {
    estimatedItemSize: 260,
    renderItem: ({ item }: Row) => <PostCard id={item} />,
  },
  tiles: {
    estimatedItemSize: 130,
    numColumns: 3,
    renderItem: ({ item }: Row) => <PostTile id={item} />,
  },
};

type PostListProps = Omit<PagedListProps<string>, 'renderItem' | 'shape'> & {
  shape: keyof typeof layouts;
};

export function PostList(list: PostListProps) {
  return (
    <PagedList
      key={list.shape}
      keyExtractor={String}
      {...layouts[list.shape]}
      {...list}
    />
  );
}
