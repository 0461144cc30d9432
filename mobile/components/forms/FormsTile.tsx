import { useNavigation } from '@react-navigation/native';
import { ClipboardArt } from '@/components/Artwork';
import { Tile } from '@/components/projects/Tile';

export function FormsTile({ projectId }: { projectId: string }) {
  const navigation = useNavigation();

  return (
    <Tile
      label="Forms"
      art={ClipboardArt}
      onPress={() => navigation.navigate('Forms', { projectId })}
    />
  );
}
