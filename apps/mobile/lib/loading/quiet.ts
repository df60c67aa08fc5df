const CHECK_MS = 250;
/** A request that hangs must not put off the offline copy for good. */
const MOST_CHECKS = 40;

let loading = 0;

/** Counts code as being on its way until the promise settles. */
export function whileLoading<Loaded>(code: Promise<Loaded>): Promise<Loaded> {
  loading++;
  return code.finally(() => loading--);
}

/** Resolves once no code is on its way and `isBusy` is false, two checks in a row. */
export async function untilQuiet(isBusy: () => boolean): Promise<void> {
  for (let checks = 0, quiet = 0; checks < MOST_CHECKS && quiet < 2; checks++) {
    await new Promise((resolve) => setTimeout(resolve, CHECK_MS));
    quiet = loading > 0 || isBusy() ? 0 : quiet + 1;
  }
}
