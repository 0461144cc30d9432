import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange(ticked: boolean): void;
}

/** An option that is switched on or off. */
export function Checkbox({ label, detail, value: ticked, onChange }: Props) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={ticked}
      onPress={() => onChange(!ticked)}
      className="min-h-touch flex-row items-center gap-3 active:opacity-60"
    >
      <Icon
        name={ticked ? 'checkbox' : 'square-outline'}
        size={26}
        color={ticked ? 'accent' : 'outline'}
      />
      <View className="flex-1">
        <Text>{label}</Text>
        {detail ? (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
