import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Rows } from '@/components/Rows';
import { Section } from '@/components/Section';
import { useStorage } from '@/hooks/useMedia';
import { confirm } from '@/store/dialogStore';

function megabytes(bytes: number): string {
  return `${(Math.ceil(bytes / 100_000) / 10).toFixed(1)} MB`;
}

export function StorageSection() {
  const { bytes, freeableBytes, freeSpace } = useStorage();

  async function askToFree() {
    const confirmed = await confirm({
      icon: 'cloud-done-outline',
      title: `Free ${megabytes(freeableBytes)}?`,
      message: 'These photos are safe on the server. They download again when you open them.',
      confirmLabel: 'Free space',
    });
    if (confirmed) freeSpace();
  }

  return (
    <Section title="Storage">
      <Rows>
        <Row
          icon="images-outline"
          title="Storage used"
          summary="Photos and signatures"
          value={megabytes(bytes)}
        />
      </Rows>
      {freeableBytes > 0 && (
        <Button variant="grey" label={`Free ${megabytes(freeableBytes)}`} onPress={askToFree} />
      )}
    </Section>
  );
}
