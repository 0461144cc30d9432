import type { Viewer } from '@triplicate/domain/auth/access';
import type { Decimal } from '@triplicate/domain/values/decimal';
import { and, count, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Database } from '../../database/connect.ts';
import { projects } from '../../projects/tables.ts';
import { purchaseOrders as orders } from '../tables.ts';

/** Ordered against received, both at the orders' prices, for each project that has an order. */
export function costsByProject(db: Database, viewer: Viewer) {
  return db
    .select({
      projectId: projects.id,
      projectName: projects.name,
      orderCount: count(),
      ordered: sql<Decimal>`sum(${orders.subtotal})`,
      received: sql<Decimal>`sum(${orders.receivedCost})`,
      /** Ordered, with tax and freight. */
      committed: sql<Decimal>`sum(${orders.total})`,
    })
    .from(orders)
    .innerJoin(projects, eq(projects.id, orders.projectId))
    .where(
      and(
        eq(orders.companyId, viewer.company.id),
        inArray(orders.projectId, viewer.user.projectIds),
        ne(orders.status, 'void'),
      ),
    )
    .groupBy(projects.id)
    .orderBy(projects.name);
}
