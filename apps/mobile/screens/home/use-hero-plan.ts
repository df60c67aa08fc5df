import { dayOf } from '@rare/core/rules/local-time';
import type { Regimen } from '@rare/core/rules/medications/regimen';
import type { Dose } from '@rare/core/rules/medications/schedule';
import { dosesInView, isPressing, linesOf, nextRound } from '@rare/core/rules/medications/today';
import { notableLines, type Round } from '@rare/core/rules/medications/today';
import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../../lib/theme/text-scale';
import { isAsNeeded } from '../doses/AsNeededTile';

/** The height that the shortest hero and the symptom shortcuts need. */
const LEAST_HEIGHT = 660;
const LINE_HEIGHT = 64;
const MOST_SPARE = 2;
/** The shortest screen names this many of a round's medicines. */
const LEAST_NAMES = 3;
/** An as-needed tile is taller than a line. */
const TILE_LINES = 1.5;

interface HeroPlan {
  doses: Dose[];
  /** The doses to deal with next, and how many lines there are for their names. */
  round: Round | undefined;
  names: number;
  lines: Round[];
  asNeeded: Regimen[];
  /** The doses that there was no room for. */
  unseen: Dose[];
}

/**
 * What the hero shows, so that the symptom shortcuts stay on the first screen. As-needed medicines
 * and one due or missed line are shown even where that takes more room.
 */
export function useHeroPlan(regimens: Regimen[], now: Date): HeroPlan {
  const height = useWindowDimensions().height / useFontScale();
  const spare = Math.min(
    MOST_SPARE,
    Math.max(0, Math.floor((height - LEAST_HEIGHT) / LINE_HEIGHT)),
  );
  const doses = dosesInView(regimens, now);
  const round = nextRound(doses);
  const asNeeded = regimens.filter((regimen) => isAsNeeded(regimen, dayOf(now)));
  // A tile tells of its medicine's doses.
  const isOnTile = (dose: Dose): boolean =>
    dose.asNeeded && asNeeded.some(({ medication }) => medication.id === dose.medicationId);
  const others = linesOf(doses.filter((dose) => !round?.includes(dose) && !isOnTile(dose)));

  const names = Math.min(round?.length ?? 0, LEAST_NAMES + 2 * spare);
  // Two names take the room of one line.
  const forNames = Math.floor(names / 2);
  const room = Math.floor((round ? 2 : 3) + spare - forNames - asNeeded.length * TILE_LINES);
  const least = others.some((line) => isPressing(line, now)) ? 1 : 0;
  const lines = notableLines(others, Math.max(least, room), now);
  const unseen = others.filter((line) => !lines.includes(line)).flat();
  return { doses, round, names, lines, asNeeded, unseen };
}
