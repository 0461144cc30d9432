import { useNavigation } from '@react-navigation/native';
import { ClipboardArt } from '@/components/Artwork';
import { Tile } from '@/components/projects/Tile';
import { useRejectedFormCount } from '@/hooks/useForms';

export function FormsTile({ projectId }: { projectId: string }) {
  const navigation = useNavigation();
  const rejected = useRejectedFormCount(projectId);

  return (
    <Tile
      label="Forms"
      art={ClipboardArt}
      note={rejected > 0 ? `${rejected} rejected` : undefined}
      onPress={() => navigation.navigate('Forms', { projectId })}
    />
  );
}
