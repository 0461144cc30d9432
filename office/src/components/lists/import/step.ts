import type { ImportChoices } from '@triplicate/domain/lists/import/fields';
import type { ListKind } from '@triplicate/domain/lists/kinds';
import type { ImportPreview } from '@triplicate/server/lists/import';

/** What each part of an import's preview gets. */
export interface StepProps {
  kind: ListKind;
  preview: ImportPreview;
  choices: ImportChoices;
  onChoose(change: ImportChoices): void;
}
