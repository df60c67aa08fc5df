import type { shareFile as phone } from './share-file';

export const shareFile: typeof phone = async (name, type, content) => {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
};
