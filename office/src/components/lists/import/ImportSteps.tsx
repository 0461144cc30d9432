import {
  mapsName,
  NO_NAME_COLUMN,
  type ImportChoices,
} from '@triplicate/domain/lists/import/fields';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useImportPreview, type Upload } from '@/hooks/useImport';
import { ApiError } from '@/lib/api';
import { ColumnsCard } from './ColumnsCard';
import { DecimalQuestion } from './DecimalQuestion';
import { ImportBar } from './ImportBar';
import { PlanPreview } from './PlanPreview';
import { ProgressBar } from './ProgressBar';

const FILE_REFUSALS = [413, 422];

function NotRead({ error, onRetry }: { error: Error; onRetry(): void }) {
  const refused = error instanceof ApiError && FILE_REFUSALS.includes(error.status);

  return (
    <Notice tone="red" title={error.message}>
      {!refused && (
        <Button variant="outline" onClick={onRetry}>
          Try again
        </Button>
      )}
    </Notice>
  );
}

/** Everything after a file is chosen: how it is read, what it would change, and the go-ahead. */
export function ImportSteps({ upload }: { upload: Upload }) {
  const [choices, setChoices] = useState<ImportChoices>({});
  const { data: preview, error, isFetching, refetch } = useImportPreview(upload, choices);
  const choose = (change: ImportChoices) => setChoices({ ...choices, ...change });

  if (error) return <NotRead error={error} onRetry={() => refetch()} />;
  if (!preview) return <ProgressBar label="Reading the file…" />;

  const step = { kind: upload.kind, preview, choices, onChoose: choose };

  return (
    <>
      <ColumnsCard {...step} />
      {mapsName(preview.mapping) ? (
        <>
          <DecimalQuestion {...step} />
          {(!preview.question || choices.decimalMark) && (
            <>
              <PlanPreview {...step} />
              <ImportBar
                upload={upload}
                preview={preview}
                choices={choices}
                rereading={isFetching}
              />
            </>
          )}
        </>
      ) : (
        <Notice tone="orange" title={NO_NAME_COLUMN} />
      )}
    </>
  );
}
