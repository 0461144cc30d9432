import { zodResolver } from '@hookform/resolvers/zod';
import type { Approval } from '@triplicate/domain/approvals/approval';
import { formTitle, type Form } from '@triplicate/domain/forms/form';
import { withReasonSchema } from '@triplicate/domain/values/text';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { DictatedField } from '@/components/fields/DictatedField';
import { Sheet } from '@/components/Sheet';
import { useDecide } from '@/hooks/useDecide';
import { useFormInput } from '@/hooks/useFormInput';

export function DecisionButtons({ form, approval }: { form: Form; approval: Approval }) {
  const { approve, reject } = useDecide(form, approval);
  const [rejecting, setRejecting] = useState(false);

  // Kept outside the sheet, so that closing it to look at the form again loses nothing.
  const rejection = useForm({
    resolver: zodResolver(withReasonSchema),
    defaultValues: { reason: '' },
  });
  const typedReason = useFormInput(rejection.control, 'reason');

  const rejectWithReason = rejection.handleSubmit(({ reason }) => {
    setRejecting(false);
    reject(reason);
  });

  return (
    <>
      <Button grow variant="outline" label="Reject" onPress={() => setRejecting(true)} />
      <Button grow label="Approve" onPress={approve} />
      {rejecting && (
        <Sheet title={`Reject ${formTitle(form)}`} onClose={() => setRejecting(false)}>
          <ScrollView className="grow-0" keyboardShouldPersistTaps="handled">
            <DictatedField
              required
              multiline
              label="Reason"
              placeholder={`What should ${form.authorName} change?`}
              {...typedReason}
            />
          </ScrollView>
          <Button variant="danger" label="Reject form" onPress={rejectWithReason} />
        </Sheet>
      )}
    </>
  );
}
