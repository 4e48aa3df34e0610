import type { ComponentType } from 'react';
import type { ListSource, Table } from '../../../api/sources';
import { PagedList, type PagedListProps } from '../../../components/PagedList';
import { useRow } from '../../../store/hooks';
import { useList } from '../../../store/useList';

type Drawn<Row> = { table: Table<Row>; Card: ComponentType<{ row: Row }> };

export function LiveRow<Row>({ id, table, Card }: Drawn<Row> & { id: string }) {
  const row = useRow(table, id);
  return row ? <Card row={row} /> : null;
}

type RowListProps<Row> = Drawn<Row> &
  Pick<PagedListProps<string>, 'empty' | 'header'> & {
    source: ListSource;
  };

/** A live list that draws one card for each document, with nothing laid over it. */
export function RowList<Row>({
  source,
  table,
  Card,
  ...list
}: RowListProps<Row>) {
  const { ids, paging } = useList(source);
  return (
    <PagedList
      data={ids}
      paging={paging}
      shape="cards"
      keyExtractor={String}
      renderItem={({ item }) => <LiveRow id={item} table={table} Card={Card} />}
      {...list}
    />
  );
}
