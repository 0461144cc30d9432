import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  /** What the line comes to, readable while it is folded. */
  summary?: string;
  startsFolded?: boolean;
  /** A line with an error unfolds. */
  invalid?: boolean;
  onRemove?(): void;
  children: ReactNode;
}

/** One line of a record (a worker, a material), which folds up to its title. */
export function LineCard({ title, summary, startsFolded, invalid, onRemove, children }: Props) {
  const [open, setOpen] = useState(!startsFolded);
  if (invalid && !open) setOpen(true);

  return (
    <View
      className={clsx('rounded-card border bg-sheet', invalid ? 'border-danger' : 'border-divider')}
    >
      <View className="flex-row items-center pr-1">
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => setOpen(!open)}
          className="min-h-14 flex-1 justify-center py-2 pl-4"
        >
          <Text variant="name">{title}</Text>
          {summary ? (
            <Text variant="caption" color="secondary">
              {summary}
            </Text>
          ) : null}
        </Pressable>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            color="secondary"
            label={`Remove ${title}`}
            onPress={onRemove}
          />
        )}
        <IconButton
          icon={open ? 'chevron-up' : 'chevron-down'}
          color="secondary"
          label={`${open ? 'Collapse' : 'Expand'} ${title}`}
          onPress={() => setOpen(!open)}
        />
      </View>
      {open && <View className="gap-4 border-t border-divider p-4">{children}</View>}
    </View>
  );
}
