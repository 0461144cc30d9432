import { isBlank } from '@triplicate/domain/forms/answers';
import { carriedAnswers } from '@triplicate/domain/forms/carried-answers';
import { formTitle, type Form } from '@triplicate/domain/forms/form';
import type { Field } from '@triplicate/domain/templates/template';
import { formatDate, localDateOf } from '@triplicate/domain/values/dates';
import { useState } from 'react';
import { Row } from '@/components/Row';
import { Rows } from '@/components/Rows';
import { showToast } from '@/components/Toasts';
import type { OpenAnswers } from '@/hooks/useAnswers';
import { useLastForm } from '@/hooks/useForms';

interface Props {
  form: Form;
  fields: Field[];
  answers: OpenAnswers;
}

/** Offers the answers of the author's last form of this template. It fills only what is still blank. */
export function StartFromLast({ form, fields, answers }: Props) {
  const last = useLastForm(form);
  const [used, setUsed] = useState(false);
  if (!last || used) return null;

  const carried = Object.entries(carriedAnswers(fields, last.values));
  if (carried.length === 0) return null;

  function copy() {
    const unanswered = Object.fromEntries(
      carried.filter(([key]) => isBlank(answers.getValues(key))),
    );
    answers.setValues(unanswered);
    answers.clearErrors(Object.keys(unanswered));

    setUsed(true);
    showToast('info', 'Answers copied', 'Dates, photos and signatures are never copied.');
  }

  return (
    <Rows>
      <Row
        icon="copy-outline"
        title="Start from my last one"
        summary={`${formTitle(last)}\n${formatDate(localDateOf(new Date(last.createdAt)))}`}
        onPress={copy}
      />
    </Rows>
  );
}
