import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

function findPackageRoot(folder: string): string {
  if (existsSync(path.join(folder, 'db/migrations'))) return folder;
  if (path.dirname(folder) === folder) throw new Error('The package has no db/migrations folder.');
  return findPackageRoot(path.dirname(folder));
}

const root = findPackageRoot(path.dirname(fileURLToPath(import.meta.url)));

/** A file that ships with the package, found from the source tree and from the bundle alike. */
export function packageFile(relativePath: string): string {
  return path.join(root, relativePath);
}
