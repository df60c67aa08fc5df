// Whom a follow-up question's figures may cover. Two figures can be subtracted from each other, so
// the groups behind them must differ by nobody or by at least a block.
import { BLOCK } from './tallies';

/** People, by the order in which they responded, ascending. */
export type Group = number[];

/** A view that was given while the survey was open, of its earliest `size` responses. */
export interface GivenView {
  size: number;
  /** By follow-up question: the most of these that it can have been put to, by the shown counts. */
  mostAsked: Record<string, number>;
}

/** Its chosen keys, for each person who answered a question. */
export type ChosenKeys = Map<number, string[]>;

/**
 * The cells of these groups' Venn diagram, with how many of `group` each holds. Any sum or
 * difference of the groups is made of whole cells.
 */
function cellsOf(groups: Group[], everyone: number, group: Group) {
  const nameOf = Array.from({ length: everyone + 1 }, () => '');
  for (const [at, members] of groups.entries()) {
    for (const person of members) nameOf[person] += `${at},`;
  }
  const cells = new Map<string | undefined, { inside: number; size: number }>();
  const cellOf = (person = 0) => {
    const cell = cells.get(nameOf[person]) ?? { inside: 0, size: 0 };
    cells.set(nameOf[person], cell);
    return cell;
  };
  for (let person = 1; person <= everyone; person++) cellOf(person).size++;
  for (const person of group) cellOf(person).inside++;
  const all = [...cells.values()];
  return {
    leaveOut: (person?: number) => cellOf(person).inside--,
    /** The fewest people by whom the group differs from a set of whole cells. */
    distance: () => all.reduce((sum, { inside, size }) => sum + Math.min(inside, size - inside), 0),
    areBlocks: all.every(({ size }) => size >= BLOCK),
  };
}

export interface Others {
  everyone: number;
  views: { size: number; mostAsked: number }[];
  /** Groups that the questions alone make the same as this one, apart from it or around it. */
  related: Group[];
  /** Groups whose overlap with this one only the answers tell. */
  unrelated: Group[];
}

/**
 * The earliest of `asked`, as many as can be counted, or nobody. How many are left out is shown, so
 * it follows only from what is already known. An overlap that is not known can only withhold all.
 */
export function groupToCount(asked: Group, { everyone, views, related, unrelated }: Others): Group {
  const known = cellsOf(related, everyone, asked);
  for (let count = asked.length; count >= BLOCK; known.leaveOut(asked[--count])) {
    const isApartFrom = ({ size, mostAsked }: Others['views'][number]): boolean =>
      size + count - 2 * Math.min(mostAsked, count) >= BLOCK;
    const distance = known.distance();
    if ((distance > 0 && distance < BLOCK) || !views.every(isApartFrom)) continue;
    const group = asked.slice(0, count);
    if (related.some((other) => other.length === count && other[0] === group[0])) return group;
    const all = cellsOf([...related, ...unrelated], everyone, group);
    return (distance === 0 ? all.areBlocks : all.distance() >= BLOCK) ? group : [];
  }
  return [];
}

/** Whether nobody who answered both tells the two questions apart: their answers pair off. */
export function answeredAlike(one: ChosenKeys, other: ChosenKeys): boolean {
  const forward = new Map<string, string>();
  const backward = new Map<string, string>();
  for (const [person, keys] of one) {
    const here = keys.join();
    const there = other.get(person)?.join();
    if (there === undefined) continue;
    if ((forward.get(here) ?? there) !== there || (backward.get(there) ?? here) !== here) {
      return false;
    }
    forward.set(here, there);
    backward.set(there, here);
  }
  return true;
}
