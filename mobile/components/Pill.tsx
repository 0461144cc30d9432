import { toneClasses, type Badge } from '@triplicate/domain/look/tokens';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Pill({ label, tone, icon }: Badge & { icon?: IconName }) {
  return (
    <View
      className={clsx(
        'shrink flex-row items-center gap-1 rounded-tile border border-black/10 px-2.5 py-[3px]',
        toneClasses[tone].background,
      )}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="pill" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
