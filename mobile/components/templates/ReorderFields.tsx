import { nameOf } from '@triplicate/domain/templates/builder';
import type { Field } from '@triplicate/domain/templates/template';
import { clsx } from 'clsx';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Sortable from 'react-native-sortables';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { MoveButtons } from './MoveButtons';

const ROW_GAP = 8;
const LIFTED_SCALE = 1.03;

interface Props {
  fields: Field[];
  onChange(fields: Field[]): void;
  onDone(): void;
}

/** The fields as short rows, since open cards are too tall to drag past each other. */
export function ReorderFields({ fields, onChange, onDone }: Props) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { bottom } = useSafeAreaInsets();

  function renderRow({ item: field }: { item: Field }) {
    return (
      <View
        className={clsx(
          'flex-row items-center rounded-card pr-1',
          field.kind === 'heading' ? 'bg-violet-tint' : 'bg-card',
        )}
      >
        <Sortable.Handle style={{ flex: 1 }}>
          <View className="min-h-14 flex-row items-center gap-3 py-2 pl-4">
            <Icon name="reorder-two-outline" size={24} color="secondary" />
            <Text variant="name" numberOfLines={2} className="flex-1">
              {nameOf(field)}
            </Text>
          </View>
        </Sortable.Handle>
        <MoveButtons part={field} parts={fields} onChange={onChange} />
      </View>
    );
  }

  return (
    <Screen
      title="Reorder fields"
      subtitle="Hold and drag, or use the arrows"
      actions={<Button variant="link" label="Done" onPress={onDone} />}
    >
      <Animated.ScrollView ref={scrollRef}>
        <View style={{ marginBottom: bottom }} className="w-full max-w-3xl self-center p-4">
          <Sortable.Grid
            customHandle
            data={fields}
            rowGap={ROW_GAP}
            activeItemScale={LIFTED_SCALE}
            enableActiveItemSnap={false}
            overDrag="vertical"
            scrollableRef={scrollRef}
            renderItem={renderRow}
            onDragEnd={({ data }) => onChange(data)}
          />
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}
