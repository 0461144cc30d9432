import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import type { ImportChoices } from '@triplicate/domain/lists/import/fields';
import { importEventSchema, type ImportProgress } from '@triplicate/domain/lists/import/progress';
import { MAX_IMPORT_BYTES, TOO_MANY_BYTES } from '@triplicate/domain/lists/import/sheet';
import type { ListKind } from '@triplicate/domain/lists/kinds';
import type { importRoutes } from '@triplicate/server/lists/import-routes';
import { hc } from 'hono/client';
import { useState } from 'react';
import { answerOf, succeeded } from '@/lib/api';

const client = hc<typeof importRoutes>('/api/imports');

const CUT_OFF = 'The connection was lost. Import the file again: nothing will be added twice.';

/** A chosen file, and the list that it is for. */
export interface Upload {
  kind: ListKind;
  projectId: string | undefined;
  file: File;
}

/** Its data is a copy of the file, so that saving it again in Excel can't change what was previewed. */
export function useChooseFile() {
  return useMutation({
    async mutationFn(file: File) {
      if (file.size > MAX_IMPORT_BYTES) throw new Error(TOO_MANY_BYTES);
      return new File([await file.arrayBuffer()], file.name, { lastModified: Date.now() });
    },
  });
}

function requestOf({ kind, projectId, file }: Upload, choices: ImportChoices) {
  return { param: { kind }, form: { file, projectId, choices: JSON.stringify(choices) } };
}

export function useImportPreview(upload: Upload, choices: ImportChoices) {
  const { kind, projectId, file } = upload;

  return useQuery({
    queryKey: ['importPreview', kind, projectId, file.lastModified, choices],
    queryFn: () => answerOf(client[':kind'].preview.$post(requestOf(upload, choices))),
    placeholderData: keepPreviousData,
    // Otherwise every record that a phone sends would upload the file again.
    staleTime: 'static',
  });
}

async function* linesOf(body: Response['body']) {
  const reader = body?.pipeThrough(new TextDecoderStream()).getReader();
  let unfinished = '';

  while (reader) {
    const { done, value } = await reader.read().catch(() => {
      throw new Error(CUT_OFF);
    });
    if (done) return;

    const lines = (unfinished + value).split('\n');
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
}

export function useImport(upload: Upload) {
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  const mutation = useMutation({
    async mutationFn(choices: ImportChoices) {
      setProgress(null);
      const response = await succeeded(client[':kind'].$post(requestOf(upload, choices)));

      for await (const line of linesOf(response.body)) {
        const event = importEventSchema.parse(JSON.parse(line));
        if (event.type === 'done') return event;
        if (event.type === 'failed') throw new Error(event.message);
        setProgress(event);
      }
      throw new Error(CUT_OFF);
    },
  });

  return { ...mutation, progress };
}
