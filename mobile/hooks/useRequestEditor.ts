import { zodResolver } from '@hookform/resolvers/zod';
import { requestContentSchema, requestTitle } from '@triplicate/domain/purchasing/request';
import { showToast } from '@/components/Toasts';
import { useAccount } from '@/context/AccountContext';
import { submitRequest } from '@/lib/purchasing/requests';
import { useMaterialRequest } from './usePurchasing';
import { useKeptForm } from './useUnfinishedWork';

/** `requestId` is given to correct a request that the server refused. */
export function useRequestEditor(projectId: string, requestId: string | undefined) {
  const account = useAccount();
  const refused = useMaterialRequest(requestId);
  const editor = { kind: 'materialRequest', projectId, requestId } as const;

  const { form, finish, ...kept } = useKeptForm({
    editor,
    title: requestTitle({ number: null }),
    resolver: zodResolver(requestContentSchema),
    start: () =>
      refused ? requestContentSchema.parse(refused) : { lines: [], neededBy: '', note: '' },
  });

  const submit = form.handleSubmit((content) => {
    if (!finish(() => submitRequest(account, editor, content))) return;

    account.device.haptics.success();
    showToast('success', 'Request submitted', 'It is saved on this device and syncs by itself.');
  });

  return { ...kept, control: form.control, submit };
}

export type RequestControl = ReturnType<typeof useRequestEditor>['control'];
