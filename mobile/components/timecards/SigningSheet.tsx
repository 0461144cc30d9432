import { describeTotal, hoursOf } from '@triplicate/domain/timecards/hours';
import { signedContentOf } from '@triplicate/domain/timecards/signing';
import type { Worker } from '@triplicate/domain/timecards/timecard';
import { formatDate, type CalendarDate } from '@triplicate/domain/values/dates';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { SignatureForm } from '@/components/signatures/SignatureForm';
import { Text } from '@/components/Text';
import { WorkerLines } from './WorkerLines';

interface Props {
  projectId: string;
  date: CalendarDate;
  signers: Worker[];
  onSigned(worker: Worker): void;
  /** Also called after the last signer. */
  onClose(): void;
}

/** The phone goes from hand to hand: each signer sees their own hours, and then the next comes up. */
export function SigningSheet({ projectId, date, signers, onSigned, onClose }: Props) {
  const [turn, setTurn] = useState(0);
  const [signer, next] = signers.slice(turn);
  if (!signer) return null;

  const moveOn = () => (next ? setTurn(turn + 1) : onClose());

  return (
    <Sheet holdsWork title={`Signature ${turn + 1} of ${signers.length}`} onClose={onClose}>
      <SignatureForm
        key={signer.employeeId}
        signerName={signer.employeeName}
        signerRole="employee"
        content={signedContentOf({ projectId, date }, signer)}
        onSigned={(signature) => {
          onSigned({ ...signer, signature });
          moveOn();
        }}
      >
        <View className="flex-row items-center gap-4">
          <Avatar large name={signer.employeeName} />
          <View className="flex-1">
            <Text role="heading" aria-live="polite" variant="display">
              {signer.employeeName}
            </Text>
            <Text variant="detail" color="secondary">
              {`${describeTotal(hoursOf([signer]))} on ${formatDate(date)}`}
            </Text>
          </View>
        </View>

        <View className="gap-3 rounded-card border border-divider bg-card p-4">
          <WorkerLines worker={signer} />
        </View>

        <View className="flex-row items-center">
          <Text variant="detail" color="secondary" className="flex-1">
            Sign if these hours are right.
            {next && ` Then pass this to ${next.employeeName}.`}
          </Text>
          {next && <Button variant="link" label="Skip" onPress={moveOn} />}
        </View>
      </SignatureForm>
    </Sheet>
  );
}
