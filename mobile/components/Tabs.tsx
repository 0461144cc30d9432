import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Text } from './Text';

interface Props<Value> {
  options: readonly Value[];
  labelOf(value: Value): string;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Tabs<Value extends string>({ options, labelOf, value, onChange }: Props<Value>) {
  const share = 100 / options.length;
  const offset = share * options.indexOf(value);
  const slide = useAnimatedStyle(() => ({ left: withTiming(`${offset}%`, { duration: 200 }) }));

  return (
    <View role="tablist" className="flex-row border-b border-divider">
      {options.map((option) => (
        <Pressable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          className="min-h-touch flex-1 items-center justify-center px-1 active:opacity-60"
        >
          <Text
            variant="label"
            numberOfLines={1}
            adjustsFontSizeToFit
            color={option === value ? 'accent' : 'secondary'}
            className="text-center"
          >
            {labelOf(option)}
          </Text>
        </Pressable>
      ))}
      <Animated.View style={[{ position: 'absolute', bottom: -1, width: `${share}%` }, slide]}>
        <View className="h-0.5 bg-accent" />
      </Animated.View>
    </View>
  );
}
