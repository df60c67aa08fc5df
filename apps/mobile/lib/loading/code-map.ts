/** What scripts/lib/packs.js writes into the page. The development server's page has none. */
interface CodeMap {
  release: string;
  files: string[];
  /** For each lazily imported module, the places in `files` of the packs that it needs. */
  needs: Record<string, number[]>;
}

function codeMapOf(page: Document): CodeMap | undefined {
  const json = page.getElementById('code-map')?.textContent;
  return json ? (JSON.parse(json) as CodeMap) : undefined;
}

const own = codeMapOf(document);

export function packsOf(moduleId: number): string[] {
  return own?.files.filter((_, at) => own.needs[moduleId]?.includes(at) ?? true) ?? [];
}

/** Whether a reload would bring another release than the one that is running. */
export async function isOutdated(): Promise<boolean> {
  try {
    const html = await (await fetch('/index.html')).text();
    // A Wi-Fi sign-in page has no map.
    const latest = codeMapOf(new DOMParser().parseFromString(html, 'text/html'));
    return latest !== undefined && latest.release !== own?.release;
  } catch {
    return false;
  }
}
