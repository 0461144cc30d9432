import { View } from 'react-native';

const CARDS = [1, 2, 3];

export function Skeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3 py-3">
      {CARDS.map((card) => (
        <View key={card} className="gap-3 rounded-card bg-card p-4">
          <View className="h-5 w-20 rounded-full bg-divider" />
          <View className="h-4 w-3/4 rounded-full bg-divider" />
          <View className="h-3 w-1/2 rounded-full bg-divider" />
        </View>
      ))}
    </View>
  );
}
