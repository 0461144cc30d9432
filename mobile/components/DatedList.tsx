import { formatDate, type CalendarDate } from '@triplicate/domain/values/dates';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NotLoadedYet } from '@/components/sync/NotLoadedYet';
import type { PagedList } from '@/hooks/useLocal';
import { useHasSynced, usePullToSync } from '@/hooks/useSync';
import { Text } from './Text';

const ROOM_FOR_FLOATING_BUTTON = 104;

interface Props<Item> {
  list: PagedList<Item>;
  dateOf(item: Item): CalendarDate;
  renderRow(item: Item): ReactElement;
  empty: ReactElement;
}

/** A long list in which each date is one rounded block of divided rows. */
export function DatedList<Item extends { id: string }>({
  list,
  dateOf,
  renderRow,
  empty,
}: Props<Item>) {
  const { bottom } = useSafeAreaInsets();
  const pullToSync = usePullToSync();
  const hasSynced = useHasSynced();

  const dates = list.rows.map(dateOf);
  const entries = list.rows.map((row, index) => ({
    row,
    first: dates[index] !== dates[index - 1],
    last: dates[index] !== dates[index + 1],
  }));

  return (
    <FlatList
      {...pullToSync}
      data={entries}
      keyExtractor={({ row }) => row.id}
      onEndReached={list.showMore}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: 16,
        paddingBottom: bottom + ROOM_FOR_FLOATING_BUTTON,
      }}
      ListEmptyComponent={hasSynced ? empty : <NotLoadedYet />}
      renderItem={({ item: { row, first, last } }) => (
        <View>
          {first && (
            <Text role="heading" variant="label" color="secondary" className="mb-2 mt-4">
              {formatDate(dateOf(row))}
            </Text>
          )}
          <View
            className={clsx(
              'overflow-hidden bg-card',
              first && 'rounded-t-card',
              last && 'rounded-b-card',
            )}
          >
            {!first && <View className="mx-4 h-px bg-divider" />}
            {renderRow(row)}
          </View>
        </View>
      )}
    />
  );
}
