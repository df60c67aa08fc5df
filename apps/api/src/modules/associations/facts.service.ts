// What other modules may say of an association, as columns for their own queries.
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { associations } from './associations.tables';

export function associationNameOf(id: SQLWrapper): SQL<string> {
  return sql`(select host.name from ${associations} host where host.id = ${id})`;
}

export function memberCountOf(id: SQLWrapper): SQL<number> {
  return sql`(select host.member_count from ${associations} host where host.id = ${id})`;
}
