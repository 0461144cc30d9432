import type { BlockOf } from '@triplicate/domain/documents/document';
import { Table, Td, Th } from './Table';

/** A table whose cells are already text, as in a form's answers or a document to sign. */
export function PrintedTable({ label, columns, rows }: Omit<BlockOf<'table'>, 'type'>) {
  const head = columns.map((column, index) => (
    <Th key={index} numeric={column.numeric}>
      {column.label}
    </Th>
  ));

  return (
    <Table label={label} head={head}>
      {rows.map((cells, row) => (
        <tr key={row} className="align-top">
          {columns.map(({ numeric }, column) => (
            <Td key={column} numeric={numeric}>
              {cells[column]}
            </Td>
          ))}
        </tr>
      ))}
    </Table>
  );
}
