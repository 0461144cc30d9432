import type { Answer } from '@triplicate/domain/forms/answers';
import { printedRows } from '@triplicate/domain/forms/printed-answers';
import type { Field } from '@triplicate/domain/templates/template';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/Text';
import { useViewer } from '@/context/ViewerContext';

const MIN_COLUMN_WIDTH = 130;

type Table = ReturnType<typeof printedRows>;

function Cell({ text, column, className }: { text: string; column: number; className: string }) {
  return (
    <Text selectable variant={column === 0 ? 'label' : 'detail'} className={className}>
      {text}
    </Text>
  );
}

function AsCards({ columns, rows }: Table) {
  return rows.map((cells, row) => (
    <View key={row} className="gap-1 rounded-button border border-divider bg-sheet p-3">
      {cells.map(
        (text, column) =>
          text !== '' && (
            <View key={column} className="flex-row flex-wrap gap-x-3">
              <Text variant="detail" color="secondary" className="min-w-[40%] max-w-full">
                {columns[column]?.label}
              </Text>
              <Cell text={text} column={column} className="grow basis-1/2" />
            </View>
          ),
      )}
    </View>
  ));
}

function AsTable({ columns, rows }: Table) {
  return (
    <View className="rounded-button border border-divider bg-sheet">
      <View className="flex-row gap-3 p-3">
        {columns.map(({ label }, column) => (
          <Text key={column} variant="pill" color="secondary" className="flex-1">
            {label}
          </Text>
        ))}
      </View>
      {rows.map((cells, row) => (
        <View key={row} className="flex-row gap-3 border-t border-divider p-3">
          {cells.map((text, column) => (
            <Cell key={column} text={text} column={column} className="flex-1" />
          ))}
        </View>
      ))}
    </View>
  );
}

/** Repeating rows, to read: a table where its columns fit, and otherwise a small card a row. */
export function RowsAnswer({ field, answer }: { field: Field; answer: Answer | undefined }) {
  const table = printedRows(field, answer, useViewer().company);
  const { fontScale } = useWindowDimensions();
  const [fits, setFits] = useState(false);
  const neededWidth = table.columns.length * MIN_COLUMN_WIDTH * fontScale;

  return (
    <View
      className="gap-2 pt-1"
      onLayout={({ nativeEvent }) => setFits(nativeEvent.layout.width >= neededWidth)}
    >
      {fits ? <AsTable {...table} /> : <AsCards {...table} />}
    </View>
  );
}
