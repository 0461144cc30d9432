import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  /** Cut to two lines in a row that opens the rest. */
  summary?: string;
  icon?: IconName;
  /** A short figure on the right. */
  value?: string;
  /** Pills, under the summary. */
  children?: ReactNode;
  /** Its record is open beside the list. */
  selected?: boolean;
  onPress?(): void;
}

/** A value that needs more than half of the line goes under the title. */
function TitleAndValue({ title, value }: { title: string; value: string }) {
  return (
    <View className="flex-row flex-wrap gap-x-3">
      <Text variant="name" className="grow basis-1/2">
        {title}
      </Text>
      <Text variant="name" color="secondary" className="max-w-full">
        {value}
      </Text>
    </View>
  );
}

export function Row({ title, summary, icon, value, children, selected, onPress }: Props) {
  const content = (
    <View className="min-h-control flex-row items-center gap-3 p-4">
      {icon && (
        <View className="h-10 w-10 items-center justify-center rounded-button bg-violet-tint">
          <Icon name={icon} color="violet" />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        {value ? (
          <TitleAndValue title={title} value={value} />
        ) : (
          <Text variant="name">{title}</Text>
        )}
        {summary ? (
          <Text variant="detail" color="secondary" numberOfLines={onPress && 2}>
            {summary}
          </Text>
        ) : null}
        {children ? <View className="mt-1.5 flex-row flex-wrap gap-2">{children}</View> : null}
      </View>
      {onPress && <Icon name="chevron-forward" color="hint" />}
    </View>
  );
  if (!onPress) return content;

  return (
    <Pressable
      role="button"
      onPress={() => void onPress()}
      aria-selected={selected}
      className={clsx('active:opacity-60', selected && 'bg-violet-tint')}
    >
      {content}
    </Pressable>
  );
}
