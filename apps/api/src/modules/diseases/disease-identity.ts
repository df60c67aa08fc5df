import { conditionKey, isAbbreviation } from '@rare/core/rules/search/disease-names';
import type { ListedDisease } from './disease-lists';
import type { DiseaseRow } from './diseases.service';

type Known = Pick<DiseaseRow, 'id' | 'orphaCode' | 'efoId' | 'rank' | 'parentId'>;
type NameKind = 'name' | 'alias' | 'synonym';

/**
 * What KDCA adds to a name without changing its meaning: `[Anderson]`, `(-Dimitri)`, `unspecified`,
 * `NOS`. Brackets that name a gene or a type do change it.
 */
const QUALIFIERS =
  /\[[^\]]*\]|\([A-Z\d]+\)$|\((?![^)]*(?:related|type|\d))[^)]*\)|\bunspecified\b|\bNOS\b/g;

const isCoded = (listed: ListedDisease): boolean => Boolean(listed.orphaCode ?? listed.mondoId);

/** Different codes mean different diseases, except that a familiar disease owns its names. */
function mayBe(listed: ListedDisease, known: Known, kind: NameKind): boolean {
  const otherOrpha = listed.orphaCode && known.orphaCode;
  const otherMondo = listed.mondoId && known.efoId && listed.mondoId !== known.efoId;
  if (known.rank !== null && (kind === 'name' || (kind === 'alias' && !otherOrpha))) return true;
  return !otherOrpha && !otherMondo && (kind === 'name' || !isCoded(listed));
}

/** Tells which stored disease a list means, by its codes and else by one whole name. */
export class DiseaseIdentities {
  private readonly byId = new Map<string, Known>();
  private readonly idsByKey = new Map<string, Set<string>>();

  learn(row: DiseaseRow): void {
    const { id, orphaCode, efoId, rank, parentId } = row;
    this.byId.set(id, { id, orphaCode, efoId, rank, parentId });
    const named = (kind: NameKind, names: string[]): string[] =>
      names
        .filter((name) => name !== '' && (kind === 'name' || !isAbbreviation(name)))
        .map((name) => `${kind} ${conditionKey(name)}`);
    const keys = [
      ...row.listIds.map((listId) => `list ${listId}`),
      ...(orphaCode ? [`list ORPHA:${orphaCode}`] : []),
      ...(efoId ? [`mondo ${efoId}`] : []),
      ...named('name', [row.nameKo, row.nameEn]),
      ...named('alias', row.aliases),
      ...named('synonym', row.synonyms),
    ];
    for (const key of keys) this.idsByKey.set(key, (this.idsByKey.get(key) ?? new Set()).add(id));
  }

  private under(key: string): Known[] {
    return [...(this.idsByKey.get(key) ?? [])].flatMap((id) => this.byId.get(id) ?? []);
  }

  find(listed: ListedDisease): string | undefined {
    const byMondo = this.under(`mondo ${listed.mondoId}`);
    const [byCode] = [
      ...this.under(`list ${listed.listId}`),
      ...byMondo.filter((known) => !(listed.orphaCode && known.orphaCode)),
    ];
    if (byCode) return byCode.id;
    const bare = isCoded(listed) ? [] : [listed.nameEn.replace(QUALIFIERS, ' ')];
    const keys = [listed.nameEn, listed.nameKo, ...bare].map(conditionKey).filter(Boolean);
    for (const familiarOnly of [true, false]) {
      for (const kind of ['name', 'alias', 'synonym'] as const) {
        const candidates = keys
          .flatMap((key) => this.under(`${kind} ${key}`))
          .filter((known) => mayBe(listed, known, kind))
          .filter((known) => !familiarOnly || (known.rank !== null && kind !== 'synonym'));
        const [only, ...others] = new Set(candidates.map(({ id }) => id));
        if (only && others.length === 0) return only;
      }
    }
    return undefined;
  }

  /** The one disease that `id` is a subtype of. A group is none, unless it is a familiar disease. */
  parentFor(id: string, listed: ListedDisease): string | null {
    if (listed.level === 'group') return null;
    const familiar = listed.parents
      .flatMap((listId) => [
        ...this.under(`mondo ${listId.replace(':', '_')}`),
        ...this.under(`list ${listId}`).filter(({ orphaCode }) => listId === `ORPHA:${orphaCode}`),
      ])
      .filter(({ rank }) => rank !== null);
    const parents = listed.diseaseParents.flatMap((listId) => this.under(`list ${listId}`));
    return [...parents, ...familiar].find((parent) => !this.descends(parent, id))?.id ?? null;
  }

  private descends(known: Known | undefined, from: string): boolean {
    if (!known) return false;
    return known.id === from || this.descends(this.byId.get(known.parentId ?? ''), from);
  }
}
