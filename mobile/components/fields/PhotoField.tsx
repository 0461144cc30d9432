import { MAX_PHOTOS_PER_FIELD } from '@triplicate/domain/limits';
import type { Photo } from '@triplicate/domain/media/photo';
import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { Icon } from '@/components/Icon';
import { PhotoGrid } from '@/components/media/PhotoGrid';
import { PhotoSourceSheet } from '@/components/media/PhotoSourceSheet';
import { Text } from '@/components/Text';
import { useAddPhotos } from '@/hooks/useAddPhotos';
import { Field, type InputProps } from './Field';

interface Props extends InputProps<Photo[]> {
  /** Names this field of this record, so that a photo finds it again after Android ends the app. */
  place: string;
  /** Called before the camera opens and after a photo is added. False means that it failed. */
  saveDraft(): boolean | void;
}

export function PhotoField({ value: photos, onChange, place, saveDraft, ...field }: Props) {
  const adding = useAddPhotos({ place, photos, onChange, saveDraft });

  return (
    <Field {...field}>
      <PhotoGrid photos={photos} onChange={onChange}>
        {adding.room > 0 && (
          <Pressable
            role="button"
            aria-label="Add photo"
            onPress={adding.open}
            className={clsx(
              'min-h-24 w-24 items-center justify-center gap-1 rounded-card border border-dashed active:opacity-60',
              field.error ? 'border-danger bg-invalid' : 'border-outline bg-card',
            )}
          >
            <Icon name="camera-outline" size={24} color="accent" />
            <Text variant="pill" color="accent" className="text-center">
              Add photo
            </Text>
          </Pressable>
        )}
      </PhotoGrid>
      {photos.length > 0 && (
        <Text
          variant="caption"
          color="hint"
        >{`${photos.length} of ${MAX_PHOTOS_PER_FIELD}. Tap one to caption, mark up or remove it.`}</Text>
      )}
      <PhotoSourceSheet adding={adding} />
    </Field>
  );
}
