import type { Viewer } from '@triplicate/domain/auth/access';
import { isLate, orderBadges } from '@triplicate/domain/purchasing/order';
import { dateIn, type CalendarDate } from '@triplicate/domain/values/dates';
import type { Services } from '../../services.ts';
import type { Spreadsheet } from '../../spreadsheets/export.ts';
import { readLog, type LogRow, type OrderFilter } from './log.ts';

const BATCH_SIZE = 2000;

const TEXT_HEADERS = [
  'PO',
  'Project number',
  'Project',
  'Supplier',
  'Buyer',
  'Issued',
  'Needed by',
  'Status',
  'Late',
  'Over-received',
];
const AMOUNT_HEADERS = ['Subtotal', 'Tax', 'Freight', 'Total', 'Received cost'];

const yesOrNo = (answer: boolean) => (answer ? 'Yes' : 'No');

function cellsOf(order: LogRow, today: CalendarDate): string[] {
  const amounts = [order.subtotal, order.tax, order.freight, order.total, order.receivedCost];

  return [
    order.number,
    order.projectNumber,
    order.projectName,
    order.supplierName,
    order.buyerName,
    order.issuedOn,
    order.neededBy ?? '',
    orderBadges[order.status].label,
    yesOrNo(isLate(order, today)),
    yesOrNo(order.overReceived),
    // Left empty for a void order, so that a sum of the column leaves it out.
    ...amounts.map((amount) => (order.status === 'void' ? '' : amount)),
  ];
}

export async function logSpreadsheet(
  services: Services,
  viewer: Viewer,
  filter: OrderFilter,
): Promise<Spreadsheet> {
  const today = dateIn(viewer.company.timeZone, services.now());
  const read = (before: OrderFilter['before']) =>
    readLog(services, viewer, { ...filter, before }, BATCH_SIZE);
  // Read before the download starts, while a refusal can still be the answer.
  const firstBatch = await read(undefined);

  async function* batches() {
    let batch = firstBatch;
    for (let last = batch.at(-1); last; last = batch.at(-1)) {
      yield batch.map((order) => cellsOf(order, today));
      batch = await read([last.issuedAt.toISOString(), last.id]);
    }
  }

  return {
    name: `Purchase orders ${today}`,
    columns: [
      ...TEXT_HEADERS.map((header) => ({ header })),
      ...AMOUNT_HEADERS.map((header) => ({ header, numeric: true })),
    ],
    batches: batches(),
  };
}
