import type { ReactNode } from 'react';
import { FlatList, Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { SearchInput } from './SearchInput';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Option {
  label: string;
  detail?: string;
  /** Given only where several can be picked. */
  checked?: boolean;
}

function OptionRow({ label, detail, checked, onPress }: Option & { onPress(): void }) {
  const several = checked !== undefined;

  return (
    <Pressable
      role={several ? 'checkbox' : 'button'}
      aria-checked={checked}
      onPress={() => void onPress()}
      className="min-h-14 flex-row items-center gap-3 border-b border-divider py-2 active:opacity-60"
    >
      <View className="flex-1">
        <Text variant="name">{label}</Text>
        {detail ? (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {several && (
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={checked ? 'accent' : 'outline'}
        />
      )}
    </Pressable>
  );
}

export interface PickerSheetProps<Item> {
  title: string;
  search: string;
  onSearch(search: string): void;
  items: Item[];
  describe(item: Item): Option;
  /** Shown when there is nothing to pick, even without a search. */
  emptyMessage: string;
  onPick(item: Item): void;
  onEndReached?(): void;
  onClose(): void;
  holdsWork?: boolean;
  /** Buttons under the list. */
  children?: ReactNode;
}

/** A searchable list in a sheet. */
export function PickerSheet<Item extends { id: string }>(props: PickerSheetProps<Item>) {
  const { search, onSearch, items, describe, emptyMessage, onPick, onEndReached } = props;
  const { title, holdsWork, onClose, children } = props;

  return (
    <Sheet tall holdsWork={holdsWork} title={title} onClose={onClose}>
      <SearchInput label="Search" value={search} onChange={onSearch} />
      <FlatList
        data={items}
        keyExtractor={(item) => item.id}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <Text variant="detail" color="secondary" className="p-6 text-center">
            {search ? 'Nothing matches that search.' : emptyMessage}
          </Text>
        }
        renderItem={({ item }) => <OptionRow {...describe(item)} onPress={() => onPick(item)} />}
      />
      {children}
    </Sheet>
  );
}
