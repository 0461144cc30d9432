import { whenEmpty } from '@triplicate/domain/signatures/request';
import { useState } from 'react';
import { ApiError } from '@/lib/api';

type Texts = Partial<Record<string, string>>;

/**
 * Sends the client's answer once no part of it is empty. The office's form, schema and query
 * libraries would do the same, but they would make this page half as large again.
 */
export function useAnswer<Answer extends Texts>(
  send: (answer: Answer) => Promise<unknown>,
  onSent: () => void,
) {
  const [problems, setProblems] = useState<Texts>({});
  const [error, setError] = useState<Error | null>(null);
  const [isPending, setPending] = useState(false);

  function showFailure(failure: Error) {
    // The link ended while the page was open. Its own page says why.
    if (failure instanceof ApiError && failure.status === 410) return location.reload();

    setError(failure);
    setPending(false);
  }

  function submit(answer: Answer) {
    const empty = Object.entries(whenEmpty).filter(([part]) => answer[part]?.trim() === '');
    setProblems(Object.fromEntries(empty));
    setError(null);
    if (empty.length > 0) return;

    setPending(true);
    send(answer).then(onSent, showFailure);
  }

  function clearProblem(part: keyof Answer) {
    setProblems((shown) => ({ ...shown, [part]: undefined }));
  }

  return { submit, problems, clearProblem, error, isPending };
}
