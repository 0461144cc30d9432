import { absenceReasons, blankLine } from '@triplicate/domain/timecards/crew';
import { describeHours, hasHours, hoursOf } from '@triplicate/domain/timecards/hours';
import { isPresent, type Line, type Worker } from '@triplicate/domain/timecards/timecard';
import { formatInstant } from '@triplicate/domain/values/dates';
import type { FieldErrors } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { SuggestingField } from '@/components/fields/SuggestingField';
import { LineCard } from '@/components/LineCard';
import { SignatureView } from '@/components/signatures/SignatureView';
import { useViewer } from '@/context/ViewerContext';
import { confirmRemoving } from '@/store/questions';
import { LineFields } from './LineFields';
import { WorkerLines } from './WorkerLines';

interface Props {
  projectId: string;
  worker: Worker;
  errors: FieldErrors<Worker> | undefined;
  costCodes: string[];
  onChange(worker: Worker): void;
  onSign(): void;
}

function AtWork({ projectId, worker, errors, costCodes, onChange, onSign }: Props) {
  const { lines } = worker;
  const setLines = (changed: Line[]) => onChange({ ...worker, lines: changed });

  function changeLine(index: number, changes: Partial<Line>) {
    setLines(lines.map((line, place) => (place === index ? { ...line, ...changes } : line)));
  }

  async function removeLine(removed: Line) {
    if (hasHours(removed) && !(await confirmRemoving('this line', 'Its hours go with it.'))) return;
    setLines(lines.filter((line) => line !== removed));
  }

  /** A problem with the whole day shows on the first line. */
  function errorOf(index: number) {
    const ofDay = index === 0 ? errors?.lines?.message : undefined;
    return errors?.lines?.[index]?.regHours?.message ?? ofDay;
  }

  return (
    <>
      {lines.map((line, index) => (
        <LineFields
          key={index}
          projectId={projectId}
          line={line}
          number={lines.length > 1 ? index + 1 : null}
          costCodes={costCodes}
          error={errorOf(index)}
          onChange={(changes) => changeLine(index, changes)}
          onRemove={() => removeLine(line)}
        />
      ))}
      <View className="flex-row gap-3">
        <Button
          grow
          variant="outline"
          label="Add line"
          onPress={() => setLines([...lines, blankLine(lines.at(-1))])}
        />
        <Button
          grow
          variant="outline"
          label="Mark absent"
          onPress={() => onChange({ ...worker, absence: '' })}
        />
      </View>
      <Button variant="outline" icon="create-outline" label="Sign now" onPress={onSign} />
    </>
  );
}

function Body(props: Props) {
  const { worker, errors, onChange } = props;

  if (worker.signature) {
    return (
      <>
        <WorkerLines worker={worker} />
        <SignatureView signature={worker.signature} />
        <Button
          variant="outline"
          label="Change hours"
          onPress={() => onChange({ ...worker, signature: null })}
        />
      </>
    );
  }

  if (worker.absence === null) return <AtWork {...props} />;

  return (
    <>
      <SuggestingField
        label="Reason for absence"
        required
        suggestions={absenceReasons}
        value={worker.absence}
        error={errors?.absence?.message}
        onChange={(absence) => onChange({ ...worker, absence })}
      />
      <Button
        variant="outline"
        label="Mark present"
        onPress={() => onChange({ ...worker, absence: null })}
      />
    </>
  );
}

const joined = (parts: (string | null)[]) => [...new Set(parts)].filter(Boolean).join(' · ');

function summaryOf(worker: Worker, timeZone: string): string {
  const { lines, absence, signature } = worker;
  if (!isPresent(worker)) return joined(['Absent', absence]);
  if (!lines.some(hasHours)) {
    return joined([...lines.map((line) => line.tradeName), 'No hours yet']);
  }

  const day = joined([describeHours(hoursOf([worker])), ...lines.map((line) => line.costCode)]);
  return signature ? `${day}\nSigned ${formatInstant(signature.signedAt, timeZone)}` : day;
}

export function WorkerCard({
  startsFolded,
  onRemove,
  ...props
}: Props & { startsFolded: boolean; onRemove(): void }) {
  const { timeZone } = useViewer().company;

  return (
    <LineCard
      title={props.worker.employeeName}
      summary={summaryOf(props.worker, timeZone)}
      startsFolded={startsFolded}
      invalid={props.errors !== undefined}
      onRemove={onRemove}
    >
      <Body {...props} />
    </LineCard>
  );
}
