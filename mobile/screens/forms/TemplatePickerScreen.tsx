import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { isAdmin } from '@triplicate/domain/auth/access';
import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/ScrollScreen';
import { TemplateGroups } from '@/components/templates/TemplateGroups';
import { useViewer } from '@/context/ViewerContext';
import { useStartForm } from '@/hooks/useForms';

export function TemplatePickerScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const viewer = useViewer();
  const navigation = useNavigation();
  const start = useStartForm(route.params.projectId);

  return (
    <ScrollScreen title="New form">
      <TemplateGroups ownTitle="Your company’s forms" libraryTitle="Library" onPick={start} />
      {isAdmin(viewer) && (
        <Button
          variant="grey"
          icon="construct-outline"
          label="Build or edit templates"
          onPress={() => navigation.navigate('Templates')}
        />
      )}
    </ScrollScreen>
  );
}
