import { useNavigation } from '@react-navigation/native';
import type { Template } from '@triplicate/domain/templates/template';
import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/ScrollScreen';
import { TemplateGroups } from '@/components/templates/TemplateGroups';

export function TemplatesScreen() {
  const navigation = useNavigation();

  function build(source?: Template): void {
    navigation.navigate('TemplateBuilder', { sourceId: source?.id });
  }

  return (
    <ScrollScreen
      title="Templates"
      footer={<Button grow icon="add" label="Start blank" onPress={() => build()} />}
    >
      <TemplateGroups
        ownTitle="Your company’s templates"
        libraryTitle="Start from the library"
        onPick={build}
      />
    </ScrollScreen>
  );
}
