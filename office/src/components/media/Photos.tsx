import { shownKeyOf, type Photo } from '@triplicate/domain/media/photo';

export function Photos({ photos }: { photos: Photo[] }) {
  return (
    <ul className="flex flex-wrap gap-3 pt-1">
      {photos.map((photo, index) => (
        <li key={photo.id} className="w-48 space-y-1">
          <a
            href={`/media/${shownKeyOf(photo)}`}
            target="_blank"
            rel="noreferrer"
            className="block rounded-card hover:opacity-90"
          >
            <img
              src={`/media/${shownKeyOf(photo)}?size=thumbnail`}
              alt={`Photo ${index + 1}`}
              loading="lazy"
              className="h-36 w-48 rounded-card bg-card object-cover"
            />
          </a>
          {photo.caption && <p className="text-xs text-secondary">{photo.caption}</p>}
          {photo.markupId && (
            <a
              href={`/media/${photo.id}`}
              target="_blank"
              rel="noreferrer"
              className="text-xs font-medium text-accent hover:underline"
            >
              See it without markup
            </a>
          )}
        </li>
      ))}
    </ul>
  );
}
