import { useNavigation } from '@react-navigation/native';
import type { Approval, Verdict } from '@triplicate/domain/approvals/approval';
import { formTitle, type Form } from '@triplicate/domain/forms/form';
import { useRef } from 'react';
import { showToast } from '@/components/Toasts';
import { useAccount } from '@/context/AccountContext';
import { decide } from '@/lib/approvals/decide';
import { confirm } from '@/store/dialogStore';
import { syncNow } from '@/store/syncStore';
import { useShowFailure } from './useShowFailure';

/** Stores one decision, however often it is tapped, and leaves the form. */
export function useDecide(form: Form, approval: Approval) {
  const account = useAccount();
  const navigation = useNavigation();
  const showFailure = useShowFailure();
  const decided = useRef(false);

  function give(verdict: Verdict) {
    if (decided.current) return;

    try {
      decide(account, form, approval, verdict);
    } catch (error) {
      return showFailure('Couldn’t save your decision', error);
    }

    decided.current = true;
    account.device.haptics.success();
    showToast(
      'success',
      `You ${verdict.decision} ${formTitle(form)}`,
      'Your decision syncs by itself.',
    );
    navigation.goBack();
    void syncNow();
  }

  async function approve() {
    const confirmed = await confirm({
      icon: 'checkmark-done-outline',
      title: `Approve ${formTitle(form)}?`,
      message: 'Your name and the time go on the form. You can’t take this back.',
      confirmLabel: 'Approve',
    });
    if (confirmed) give({ decision: 'approved' });
  }

  return { approve, reject: (reason: string) => give({ decision: 'rejected', reason }) };
}
