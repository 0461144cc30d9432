import {
  dayFieldOf,
  isBlank,
  textOf,
  type AnswerRow,
  type Answers,
} from '@triplicate/domain/forms/answers';
import { crewCellsOf } from '@triplicate/domain/forms/crew-rows';
import type { Form } from '@triplicate/domain/forms/form';
import { MAX_LINES } from '@triplicate/domain/limits';
import type { Field } from '@triplicate/domain/templates/template';
import { localDateOf } from '@triplicate/domain/values/dates';
import { useWatch, type Control } from 'react-hook-form';
import { Button } from '@/components/Button';
import { useDevice } from '@/context/DeviceContext';
import { useCrewHours } from '@/hooks/useCrewHours';
import { confirm } from '@/store/dialogStore';

interface Props {
  form: Form;
  fields: Field[];
  control: Control<Answers>;
  rows: AnswerRow[];
  onFill(rows: AnswerRow[]): void;
}

function confirmReplacingRows(): Promise<boolean> {
  return confirm({
    icon: 'time-outline',
    title: 'Replace these rows?',
    message: 'The timecard’s crew and hours will take the place of what is here.',
    confirmLabel: 'Replace',
  });
}

/** Shown while the day that the form is about has a timecard. */
export function FillFromTimecard({ form, fields, control, rows, onFill }: Props) {
  const { newId } = useDevice();
  const dayField = dayFieldOf(fields);
  const pickedDay = useWatch({
    control,
    compute: (answers) => (dayField ? textOf(answers[dayField.key]) : ''),
  });
  const worked = useCrewHours(form.projectId, pickedDay || localDateOf(new Date(form.createdAt)));
  if (worked.length === 0) return null;

  async function fill() {
    if (!isBlank(rows) && !(await confirmReplacingRows())) return;

    onFill(worked.slice(0, MAX_LINES).map((hours) => ({ id: newId(), cells: crewCellsOf(hours) })));
  }

  return (
    <Button variant="outline" icon="time-outline" label="Fill from the timecard" onPress={fill} />
  );
}
