import { conditionKey, isAbbreviation } from '@rare/core/rules/search/disease-names';
import { isFromKdca, type ListedDisease } from './disease-lists';
import { diagnosisCodes, type DiseaseRow } from './diseases.service';
import { broaderNames, namesInBrackets, swapsSurnames, withoutQualifiers } from './name-forms';

type Known = Pick<
  DiseaseRow,
  'id' | 'nameEn' | 'orphaCode' | 'efoId' | 'rank' | 'parentId' | 'codes'
>;
type NameKind = 'name' | 'alias' | 'synonym';

/** What a list, or the starter file, says that tells which disease it means. */
type Described = Pick<ListedDisease, 'listId' | 'nameKo' | 'nameEn' | 'orphaCode' | 'mondoId'>;

const isCoded = (listed: Described): boolean => Boolean(listed.orphaCode ?? listed.mondoId);

/** Different codes mean different diseases, except that a familiar disease owns its names. */
function mayBe(listed: Described, known: Known, kind: NameKind): boolean {
  const otherOrpha = listed.orphaCode && known.orphaCode;
  const otherMondo = listed.mondoId && known.efoId && listed.mondoId !== known.efoId;
  if (known.rank !== null && (kind === 'name' || (kind === 'alias' && !otherOrpha))) return true;
  if (swapsSurnames(listed.nameEn, known.nameEn)) return false;
  return !otherOrpha && !otherMondo && (kind === 'name' || !isCoded(listed));
}

/** "Factor VIII deficiency with vascular defect" (D68) is no form of haemophilia A (D66). */
function codesAgree(one: { codes: string[] }, other: { codes: string[] }): boolean {
  const [ours = [], theirs = []] = [one, other].map((disease) =>
    diagnosisCodes(disease).map((code) => code.slice(0, 3)),
  );
  return ours.length === 0 || theirs.length === 0 || ours.some((code) => theirs.includes(code));
}

/** Tells which stored disease a list means, by its codes and else by one whole name. */
export class DiseaseIdentities {
  private readonly byId = new Map<string, Known>();
  private readonly idsByKey = new Map<string, Set<string>>();

  learn(row: DiseaseRow): void {
    const { id, orphaCode, efoId } = row;
    this.byId.set(id, row);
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

  find(listed: Described): string | undefined {
    const byMondo = this.under(`mondo ${listed.mondoId}`);
    const byCode = [
      ...this.under(`list ${listed.listId}`),
      ...byMondo.filter((known) => !(listed.orphaCode && known.orphaCode)),
    ].at(0);
    return byCode?.id ?? this.namesake(listed);
  }

  /** The one disease, `except` aside, that has one of its names. */
  namesake(listed: Described, except?: string): string | undefined {
    const { nameEn, nameKo } = listed;
    const fits = (known: Known, kind: NameKind): boolean =>
      known.id !== except && mayBe(listed, known, kind);
    if (isCoded(listed)) return this.called([nameEn, nameKo], fits);
    return (
      this.called([nameEn, nameKo, withoutQualifiers(nameEn)], fits) ??
      this.called(namesInBrackets(nameEn), fits)
    );
  }

  /** The one disease that is called by one of these names, a familiar one if there is any. */
  called(names: string[], fits: (known: Known, kind: NameKind) => boolean): string | undefined {
    const keys = names.map(conditionKey).filter(Boolean);
    for (const familiarOnly of [true, false]) {
      for (const kind of ['name', 'alias', 'synonym'] as const) {
        const candidates = keys
          .flatMap((key) => this.under(`${kind} ${key}`))
          .filter((known) => fits(known, kind))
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
    const stated = [...parents, ...familiar].find((parent) => !this.descends(parent, id));
    return stated?.id ?? (isFromKdca(listed.listId) ? this.parentByName(id, listed) : null);
  }

  /** KDCA names no parents, but a form's name holds that of its disease. */
  private parentByName(id: string, listed: ListedDisease): string | null {
    const fits = (known: Known, kind: NameKind): boolean =>
      kind !== 'synonym' && !this.descends(known, id) && codesAgree(listed, known);
    for (const name of broaderNames(listed.nameEn)) {
      const parentId = this.called([name], fits);
      if (parentId) return parentId;
    }
    return null;
  }

  isUnder(id: string, ancestorId: string): boolean {
    return this.descends(this.byId.get(id), ancestorId);
  }

  private descends(known: Known | undefined, from: string): boolean {
    if (!known) return false;
    return known.id === from || this.descends(this.byId.get(known.parentId ?? ''), from);
  }
}
