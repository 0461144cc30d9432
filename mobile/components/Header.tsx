import { NavigationContext } from '@react-navigation/native';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons, on the right. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, actions }: HeaderProps) {
  const navigation = use(NavigationContext);
  // Read once: later, a screen on top of this one would make it true for the first screen too.
  const [canGoBack] = useState(() => navigation?.canGoBack());

  return (
    <View className="min-h-16 flex-row items-center px-1 py-1">
      {canGoBack ? (
        <IconButton icon="chevron-back" label="Back" onPress={() => navigation?.goBack()} />
      ) : (
        <View className="w-3" />
      )}
      <View className="flex-1 pr-3">
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
