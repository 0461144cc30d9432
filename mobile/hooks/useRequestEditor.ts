import { zodResolver } from '@hookform/resolvers/zod';
import { requestContentSchema, requestTitle } from '@triplicate/domain/purchasing/request';
import { useAccount } from '@/context/AccountContext';
import { submitRequest } from '@/lib/purchasing/requests';
import { useKeptForm } from './useKeptForm';
import { useMaterialRequest } from './usePurchasing';

/** `requestId` is given to correct a request that the server refused. */
export function useRequestEditor(projectId: string, requestId: string | undefined) {
  const account = useAccount();
  const refused = useMaterialRequest(requestId);
  const editor = { kind: 'materialRequest', projectId, requestId } as const;

  const { form, send, ...kept } = useKeptForm({
    editor,
    title: requestTitle({ number: null }),
    resolver: zodResolver(requestContentSchema),
    start: () =>
      refused ? requestContentSchema.parse(refused) : { lines: [], neededBy: '', note: '' },
  });

  const submit = form.handleSubmit((content) =>
    send('Request submitted', () => submitRequest(account, editor, content)),
  );

  return { ...kept, control: form.control, submit };
}

export type RequestControl = ReturnType<typeof useRequestEditor>['control'];
