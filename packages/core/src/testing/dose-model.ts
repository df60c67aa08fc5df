// A plain model of one daily medicine, written from docs/medications.md and sharing no code with the
// rules. Where they derive doses from a list of changes, it keeps a table and rewrites its rows.

const TWO_HOURS = 120;
const SLOTS = ['morning', 'evening'];

/** Days are numbers from 1 May 2027, and times are minutes after midnight. */
export const momentAt = (day, minutes) => new Date(2027, 4, 1 + day, 0, minutes);

export function wallClock(now) {
  const midnight = Date.UTC(now.getFullYear(), now.getMonth(), now.getDate());
  const day = (midnight - Date.UTC(2027, 4, 1)) / 86_400_000;
  return { day, minutes: now.getHours() * 60 + now.getMinutes() };
}

export class DoseModel {
  rows = new Map();
  /** Null until the stock is counted. */
  left = null;

  constructor(plan, now) {
    this.plan = { state: 'active', units: 1, steps: [], ...plan };
    this.firstDay = wallClock(now).day;
    this.rewrite(-Infinity);
  }

  /** The plan with the steps up to a day taken. */
  planOn(day) {
    const { text, units } = this.plan.steps.findLast((step) => step.day <= day) ?? this.plan;
    const steps = this.plan.steps.filter((step) => step.day > day);
    return { ...this.plan, text, units: units ?? 1, steps };
  }

  change(parts, now) {
    const { day, minutes } = wallClock(now);
    const before = this.planOn(day);
    const after = { ...before, ...parts };
    if (JSON.stringify(after) === JSON.stringify(before)) return;
    this.plan = after;
    this.rewrite(day * 1440 + minutes);
  }

  rewrite(changedAt) {
    for (let day = this.firstDay; day <= this.plan.lastDay; day++) {
      const { state, text, units, ...plan } = this.planOn(day);
      const isOpen = (time) => day * 1440 + time + TWO_HOURS > changedAt;
      for (const slot of SLOTS) {
        const key = `${day} ${slot}`;
        const row = this.rows.get(key);
        if (row?.log) continue;
        const time = state === 'active' ? plan[slot] : null;
        const fresh = { day, time, text, units, isCounted: this.left !== null };
        if (row && !isOpen(row.time)) {
          const moves = time !== null && day * 1440 + time >= changedAt;
          this.rows.set(key, moves ? fresh : { ...row, ifReopened: time !== null && fresh });
        } else if (time === null) this.rows.delete(key);
        else if (isOpen(time)) this.rows.set(key, fresh);
        else if (row) this.rows.set(key, { ...fresh, time: row.time });
      }
    }
  }

  /** `unitsOf` is the member, who knows what each amount uses. */
  count(left, unitsOf, now) {
    const { text, steps } = this.planOn(wallClock(now).day);
    const told = steps.map((step) => ({ ...step, units: unitsOf(step.text) }));
    this.left = left;
    this.change({ units: unitsOf(text), steps: told }, now);
    for (const row of this.rows.values()) {
      if (!row.log && row.text === text)
        Object.assign(row, { units: unitsOf(text), isCounted: true });
    }
  }

  log(dose, state) {
    this.rows.set(dose.key, { ...dose, log: state });
    if (state === 'taken' && this.left !== null) this.left -= dose.units;
  }

  doses(now) {
    const doses = [...this.rows].map(([key, row]) => {
      const isOver = now - momentAt(row.day, row.time) >= TWO_HOURS * 60_000;
      if (row.log || isOver) return { ...row, key, state: row.log ?? 'missed' };
      // The clock was turned back past the last change.
      if (row.ifReopened === false) return { ...row, key, state: 'missed' };
      return { ...row, ...row.ifReopened, time: row.time, key, state: 'open' };
    });
    return doses.sort((a, b) => a.day - b.day || a.time - b.time);
  }

  stock(now) {
    const left = Math.max(0, this.left);
    let needed = 0;
    const short = this.doses(now).find(
      ({ state, units }) => state === 'open' && (needed += units) > left,
    );
    return { left, runsOutOn: short ? Math.max(short.day, wallClock(now).day) : null };
  }
}
