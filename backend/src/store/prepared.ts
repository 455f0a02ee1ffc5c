/** For the busiest queries, which take longer to build than to run: builds one once per database. */
import {
  type Compilable,
  type CompiledQuery,
  type RawBuilder,
  sql
} from 'kysely';

import type { Db } from './tables';

/** Marks where a query takes the input called `name`. */
export type Slot<Inputs> = <Name extends keyof Inputs>(
  name: Name
) => RawBuilder<Inputs[Name]>;

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

export function prepared<Inputs, Row>(
  build: (db: Db, slot: Slot<Inputs>) => Compilable<Row>
): (db: Db, inputs: Inputs) => Promise<Row[]> {
  const compiled = new WeakMap<Db, CompiledQuery<Row>>();
  const slot: Slot<Inputs> = (name) => sql`${new Placeholder(name)}`;
  return async (db, inputs) => {
    const query = compiled.get(db) ?? build(db, slot).compile();
    compiled.set(db, query);
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? inputs[value.name as keyof Inputs] : value
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
