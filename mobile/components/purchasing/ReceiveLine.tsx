import { lineBadge, surplusAfter, type LineProgress } from '@triplicate/domain/purchasing/progress';
import { formatQuantity, readDecimal } from '@triplicate/domain/values/decimal';
import { View } from 'react-native';
import { NumberField } from '@/components/fields/NumberField';
import { LineCard } from '@/components/LineCard';
import { SideBySide } from '@/components/SideBySide';
import { Text } from '@/components/Text';
import { useFormInput } from '@/hooks/useFormInput';
import type { ReceiptEditor } from '@/hooks/useReceiptEditor';

function Quantity({ label, text }: { label: string; text: string }) {
  return (
    <View accessible aria-label={`${label}: ${text}`} className="gap-2">
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <View className="min-h-control justify-center">
        <Text variant="heading">{text}</Text>
      </View>
    </View>
  );
}

export function ReceiveLine({ line, editor }: { line: LineProgress; editor: ReceiptEditor }) {
  const { value, onChange, error } = useFormInput(editor.control, `quantities.${line.number - 1}`);
  const surplus = surplusAfter(line, readDecimal(value) ?? '0');

  return (
    <LineCard
      title={line.name}
      summary={`Line ${line.number} · ${lineBadge(line).label}`}
      startsFolded={line.toCome === null && value === ''}
      invalid={error !== undefined}
    >
      <SideBySide>
        <Quantity label="Ordered" text={formatQuantity(line.qty, line.unit)} />
        <Quantity label="Earlier" text={formatQuantity(line.received, line.unit)} />
        <NumberField
          label="Now"
          aria-label={`Received now on line ${line.number}`}
          placeholder="0"
          value={value}
          error={error}
          onChange={(typed) => void editor.amend(() => onChange(typed))}
        />
      </SideBySide>
      {surplus !== null && (
        <Text
          variant="detail"
          color="orange"
        >{`${formatQuantity(surplus, line.unit)} more than was ordered`}</Text>
      )}
    </LineCard>
  );
}
