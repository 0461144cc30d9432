import type { Photo } from '@triplicate/domain/media/photo';

export function Photos({ photos }: { photos: Photo[] }) {
  return (
    <ul className="flex flex-wrap gap-3 pt-1">
      {photos.map((photo, index) => (
        <li key={photo.id}>
          <a
            href={`/media/${photo.id}`}
            target="_blank"
            rel="noreferrer"
            className="block rounded-card hover:opacity-90"
          >
            <img
              src={`/media/${photo.id}?size=thumbnail`}
              alt={`Photo ${index + 1}`}
              loading="lazy"
              className="h-36 w-48 rounded-card bg-card object-cover"
            />
          </a>
        </li>
      ))}
    </ul>
  );
}
