import { MAX_PHOTOS_PER_FIELD } from '@triplicate/domain/limits';
import type { Photo } from '@triplicate/domain/media/photo';
import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { Icon } from '@/components/Icon';
import { PhotoGrid } from '@/components/media/PhotoGrid';
import { PhotoSourceSheet } from '@/components/media/PhotoSourceSheet';
import { Text } from '@/components/Text';
import { useAddPhotos } from '@/hooks/useAddPhotos';
import { confirm } from '@/store/dialogStore';
import { Field, type InputProps } from './Field';

interface Props extends InputProps<Photo[]> {
  /** Names this field of this record, so that a photo finds it again after Android ends the app. */
  place: string;
  saveDraft(): void;
}

export function PhotoField({ value: photos, onChange, saveDraft, ...field }: Props) {
  const room = MAX_PHOTOS_PER_FIELD - photos.length;
  const adding = useAddPhotos({
    room,
    saveDraft,
    onAdded: (added) => onChange([...photos, ...added]),
  });

  async function remove(photo: Photo) {
    const confirmed = await confirm({
      icon: 'trash-outline',
      title: 'Remove this photo?',
      message: 'A photo taken in Triplicate is not kept in your gallery.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (confirmed) onChange(photos.filter(({ id }) => id !== photo.id));
  }

  return (
    <Field {...field}>
      <PhotoGrid photos={photos} onRemove={remove}>
        {room > 0 && (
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
      {room <= 0 && (
        <Text
          variant="caption"
          color="hint"
        >{`This field holds up to ${MAX_PHOTOS_PER_FIELD} photos.`}</Text>
      )}
      <PhotoSourceSheet adding={adding} />
    </Field>
  );
}
