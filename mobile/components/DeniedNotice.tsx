import { useDevice } from '@/context/DeviceContext';
import { Button } from './Button';
import { Notice } from './Notice';

/** Explains a permission that was refused, and links to where it is given. */
export function DeniedNotice({ what, message }: { what: string; message: string }) {
  const { openSettings } = useDevice();

  return (
    <Notice tone="orange" title={`Triplicate can’t use the ${what}`} message={message}>
      <Button grow variant="outline" label="Open settings" onPress={openSettings} />
    </Notice>
  );
}
