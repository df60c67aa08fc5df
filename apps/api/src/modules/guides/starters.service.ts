import type { Starters } from '@rare/core/contract/guides';
import { groupBy } from '@rare/core/rules/groups';
import type { Context } from '../../context';
import { shippedGuides } from './guide-file';
import { lineagesOf } from './lineage';

/** Each list's first item, then each one's second, so that no disease crowds another out. */
function inTurns<Item>(lists: Item[][], keyOf: (item: Item) => string): Item[] {
  const items = lists
    .flatMap((list) => list.map((item, place) => ({ item, place })))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);
  return [...groupBy(items, keyOf).values()].map(([item]) => item);
}

/** A subtype takes from the disease above it whatever it does not list itself. */
export async function startersFor(ctx: Context, diseaseIds: string[]): Promise<Starters> {
  const guides = (await lineagesOf(ctx, diseaseIds)).map((lineage) =>
    lineage.flatMap(({ id }) => shippedGuides().get(id) ?? []),
  );
  const nearest = <Part extends keyof Starters>(part: Part): Starters[Part][] =>
    guides.map((own) => own.find((guide) => guide[part].length > 0)?.[part] ?? []);
  return {
    symptoms: inTurns(nearest('symptoms'), ({ key }) => key),
    measurements: inTurns(nearest('measurements'), (name) => name),
  };
}
