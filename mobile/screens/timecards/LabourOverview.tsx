import type { StaticScreenProps } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/Text';
import { LabourReport } from '@/components/timecards/LabourReport';

/** Beside a tablet's list of timecards, while none is open. */
export function LabourOverview({ route }: StaticScreenProps<{ projectId: string }>) {
  const { top, right } = useSafeAreaInsets();

  return (
    <View className="flex-1" style={{ paddingTop: top, paddingRight: right }}>
      <Text role="heading" variant="title" className="w-full max-w-3xl self-center px-4 pt-4">
        Labour
      </Text>
      <LabourReport projectId={route.params.projectId} />
    </View>
  );
}
