import { useRef, type ChangeEvent } from 'react';
import { IoImageOutline, IoTrashOutline } from 'react-icons/io5';
import { Button, IconButton } from '@/components/Button';
import { useUploadLogo } from '@/hooks/useCompany';

interface Props {
  logoKey: string | null;
  onChange(logoKey: string | null): void;
}

export function LogoField({ logoKey, onChange }: Props) {
  const fileInput = useRef<HTMLInputElement>(null);
  const upload = useUploadLogo();

  function uploadChosen({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (file) upload.mutate(file, { onSuccess: (key) => onChange(key) });

    // Otherwise choosing the same file again would do nothing.
    target.value = '';
  }

  return (
    <div className="flex flex-col gap-1.5">
      <p className="font-medium">Logo</p>
      {logoKey ? (
        <img
          src={`/media/${logoKey}?size=thumbnail`}
          alt="Company logo"
          className="h-24 w-full rounded-button border border-divider bg-white object-contain p-3"
        />
      ) : (
        <p className="flex h-24 flex-col items-center justify-center gap-1 rounded-button border border-dashed border-outline text-xs text-secondary">
          <IoImageOutline aria-hidden size={24} />
          PNG or JPEG
        </p>
      )}
      <div className="flex items-center gap-2">
        <Button
          variant="outline"
          className="flex-1"
          busy={upload.isPending}
          onClick={() => fileInput.current?.click()}
        >
          {logoKey ? 'Replace logo' : 'Choose logo'}
        </Button>
        {logoKey && (
          <IconButton icon={IoTrashOutline} label="Remove logo" onClick={() => onChange(null)} />
        )}
      </div>
      {upload.error && (
        <p role="alert" className="text-danger">
          {upload.error.message}
        </p>
      )}
      <input
        ref={fileInput}
        hidden
        type="file"
        accept="image/png,image/jpeg"
        onChange={uploadChosen}
      />
    </div>
  );
}
