import { fieldKindLabels, fieldKinds, type FieldKind } from '@triplicate/domain/templates/template';
import { kindIcons } from './kind-icons';

export function KindButtons({ onPick }: { onPick(kind: FieldKind): void }) {
  return (
    <fieldset>
      <legend className="mb-2 font-medium">Add a field</legend>
      <div className="grid grid-cols-2 gap-2 lg:grid-cols-4">
        {fieldKinds.map((kind) => {
          const Icon = kindIcons[kind];

          return (
            <button
              key={kind}
              type="button"
              onClick={() => onPick(kind)}
              className="flex min-h-11 items-center gap-2 rounded-button bg-tile px-2.5 text-left hover:bg-violet-tint"
            >
              <Icon aria-hidden size={18} className="shrink-0 text-accent" />
              {fieldKindLabels[kind]}
            </button>
          );
        })}
      </div>
    </fieldset>
  );
}
