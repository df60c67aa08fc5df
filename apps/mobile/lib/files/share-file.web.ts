import type { shareFile as phone } from './share-file';

export const shareFile: typeof phone = async (name, type, content) => {
  const whole = content instanceof ReadableStream ? await new Response(content).blob() : content;
  const href = URL.createObjectURL(new Blob([whole], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
};
