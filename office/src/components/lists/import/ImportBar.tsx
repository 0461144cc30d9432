import type { ImportOutcome, ImportProgress } from '@triplicate/domain/lists/import/progress';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Fields';
import { useImport, type Upload } from '@/hooks/useImport';
import { formatCount, rowsOf } from '@/lib/counts';
import { listPath } from '@/lib/paths';
import { showToast } from '@/store/toastStore';
import { ProgressBar } from './ProgressBar';
import type { StepProps } from './step';

function Saving({ progress }: { progress: ImportProgress | null }) {
  if (!progress) return <ProgressBar label="Checking the rows…" />;

  const { saved, total } = progress;
  return (
    <ProgressBar label={`Saving ${formatCount(saved)} of ${rowsOf(total)}`} share={saved / total} />
  );
}

function summaryOf({ added, updated, leftOut }: ImportOutcome): string {
  return Object.entries({ added, updated, 'left out': leftOut })
    .filter(([, count]) => count > 0)
    .map(([what, count]) => `${formatCount(count)} ${what}`)
    .join(', ');
}

interface Props extends Pick<StepProps, 'preview' | 'choices'> {
  upload: Upload;
  /** The preview on screen is still that of the choices before. */
  rereading: boolean;
}

export function ImportBar({ upload, preview, choices, rereading }: Props) {
  const [leaveOutProblems, setLeaveOutProblems] = useState(false);
  const importing = useImport(upload);
  const navigate = useNavigate();

  const changes = preview.added.count + preview.updated.count;
  const problems = preview.problems.count;
  const ready = !rereading && changes > 0 && (problems === 0 || leaveOutProblems);

  function finish(outcome: ImportOutcome) {
    showToast('success', `Imported ${upload.file.name}`, summaryOf(outcome));
    void navigate(listPath(upload.kind, upload.projectId));
  }

  function status() {
    if (importing.isPending) return <Saving progress={importing.progress} />;
    if (rereading) return <ProgressBar label="Reading the file again…" />;
    if (changes === 0) return <p>This file has nothing to add or update.</p>;
    if (problems === 0) return <p className="text-secondary">No row has a problem.</p>;

    return (
      <Checkbox
        label={`Leave out ${rowsOf(problems)} with problems`}
        hint="Or correct the file and choose it again."
        checked={leaveOutProblems}
        onChange={(event) => setLeaveOutProblems(event.target.checked)}
      />
    );
  }

  return (
    <ActionBar summary={status()} error={importing.error}>
      <Button
        disabled={!ready}
        busy={importing.isPending}
        onClick={() => importing.mutate({ ...choices, leaveOutProblems }, { onSuccess: finish })}
      >
        Import {rowsOf(changes)}
      </Button>
    </ActionBar>
  );
}
