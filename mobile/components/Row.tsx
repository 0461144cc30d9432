import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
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

export function Row({ title, summary, icon, value, children, selected, onPress }: Props) {
  const content = (
    <View className="min-h-control flex-row items-center gap-3 p-4">
      {icon && (
        <View className="h-10 w-10 items-center justify-center rounded-button bg-violet-tint">
          <Icon name={icon} color="violet" />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="name">{title}</Text>
        {summary ? (
          <Text variant="detail" color="secondary" numberOfLines={2}>
            {summary}
          </Text>
        ) : null}
        {children ? <View className="mt-1.5 flex-row flex-wrap gap-2">{children}</View> : null}
      </View>
      {value ? (
        <Text variant="label" color="secondary" className="max-w-[45%] text-right">
          {value}
        </Text>
      ) : null}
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
