// Expo puts every module that two lazy chunks share into one `__common` script, which the page
// loads before it starts. This deals those modules into packs that load with the chunks that need
// them. apps/mobile/lib/loading/async-require.ts is the other half.
import assert from 'node:assert';
import { createHash } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runInNewContext } from 'node:vm';

const SCRIPTS = '/_expo/static/js/web/';
/** More packs mean less unneeded code for each screen, but more requests and worse compression. */
const PACKS = 24;
/** What Metro makes of `import()`: a call with a place in the dependency map, and the map's paths. */
const LAZY_IMPORT = /\(\w+\[(\d+)\],\w+\.paths\b/g;
/** The sign-in screen's lazy import. It is a newcomer's first, so its waste counts many times over. */
const SIGN_IN = /path:['"]sign-in['"][^}]*?\(\w+\[(\d+)\],\w+\.paths\b/;
const SIGN_IN_WEIGHT = 100;
const CHANGED = 'Expo’s output is not what scripts/lib/packs.js expects';

const hashOf = (text) => createHash('sha256').update(text).digest('hex').slice(0, 32);

/** The modules of a chunk. It only passes them to Metro's `__d`, so running it runs none of them. */
function modulesOf(chunk) {
  const modules = [];
  const define = (factory, id, map = []) => {
    const { paths = {}, ...ids } = map;
    const places = [...String(factory).matchAll(LAZY_IMPORT)].map(([, place]) => place);
    const lazy = places.map((place) => ids[place]);
    assert(
      Object.keys(paths).every((target) => lazy.includes(Number(target))),
      `${CHANGED}: a lazy import was not recognised`,
    );
    const imports = Object.keys(ids).flatMap((at) => (places.includes(at) ? [] : ids[at]));
    const signIn = ids[SIGN_IN.exec(String(factory))?.[1]];
    modules.push({
      id,
      imports,
      lazy,
      signIn,
      code: `__d(${factory},${id},${JSON.stringify(map)});\n`,
    });
  };
  runInNewContext(chunk, { __d: define, __r: () => undefined });
  return modules;
}

/** Groups the shared modules by the lazily imported modules (`users`) that come to need them. */
function groupByUsers(shared, modules, targets) {
  const byId = new Map(modules.map((module) => [module.id, module]));
  const needs = targets.map((target) => {
    const reached = new Set([target]);
    for (const id of reached) for (const next of byId.get(id)?.imports ?? []) reached.add(next);
    return reached;
  });
  const groups = new Map();
  for (const { id, code } of shared) {
    const users = targets.filter((_, at) => needs[at].has(id));
    const key = users.join();
    groups.set(key, { users: new Set(users), code: (groups.get(key)?.code ?? '') + code });
  }
  return [...groups.values()];
}

/** The bytes that the users of `group` who have no need of `other` would load for nothing. */
function waste(group, other, weightOf) {
  let count = 0;
  for (const user of group.users) if (!other.users.has(user)) count += weightOf(user);
  return count * other.code.length;
}

/** Joins the two groups that waste least together, until there are few enough. */
function joinGroups(groups, most, weightOf) {
  while (groups.length > most) {
    let best = { cost: Infinity };
    for (const [at, a] of groups.entries()) {
      for (const b of groups.slice(at + 1)) {
        const cost = waste(a, b, weightOf) + waste(b, a, weightOf);
        if (cost < best.cost) best = { cost, a, b };
      }
    }
    const { a, b } = best;
    const joined = { users: new Set([...a.users, ...b.users]), code: a.code + b.code };
    groups = [...groups.filter((group) => group !== a && group !== b), joined];
  }
  return groups;
}

/** Deals the shared chunk into packs. `needs` has the packs of each lazily imported module. */
export function dealPacks(sharedChunk, otherChunks, most = PACKS) {
  const shared = modulesOf(sharedChunk);
  const modules = [...shared, ...otherChunks.flatMap(modulesOf)];
  const targets = [...new Set(modules.flatMap(({ lazy }) => lazy))];
  const first = modules.find(({ signIn }) => signIn !== undefined)?.signIn;
  const weightOf = (target) => (target === first ? SIGN_IN_WEIGHT : 1);
  const packs = joinGroups(groupByUsers(shared, modules, targets), most, weightOf);
  const packsOf = (target) => packs.flatMap(({ users }, at) => (users.has(target) ? at : []));
  return {
    packs: packs.map(({ code }) => code),
    needs: Object.fromEntries(targets.map((target) => [target, packsOf(target)])),
  };
}

/** Replaces an export's shared chunk with packs, and its script tag with a map of them. */
export async function packSharedCode(web) {
  const folder = path.join(web, SCRIPTS);
  const page = path.join(web, 'index.html');
  const read = (name) => readFile(path.join(folder, name), 'utf8');
  const html = await readFile(page, 'utf8');
  const [tag, common] = /<script src="[^"]*\/(__common-\w+\.js)"[^>]*><\/script>/.exec(html) ?? [];
  assert(tag, `${CHANGED}: the page has no __common script`);

  const names = (await readdir(folder)).filter((name) => name.endsWith('.js') && name !== common);
  // The runtime and SQLite's worker are programs of their own, not lists of modules.
  const chunks = (await Promise.all(names.map(read))).filter((text) => text.startsWith('__d('));
  const { packs, needs } = dealPacks(await read(common), chunks);

  const files = packs.map((code) => `${SCRIPTS}pack-${hashOf(code)}.js`);
  await Promise.all(files.map((file, at) => writeFile(path.join(web, file), packs[at])));
  await rm(path.join(folder, common));
  const map = JSON.stringify({ release: hashOf(html), files, needs });
  await writeFile(
    page,
    html.replace(tag, `<script id="code-map" type="application/json">${map}</script>`),
  );
}
