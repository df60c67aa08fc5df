import { normalized } from '@rare/core/rules/text/text';

/** Symbols typed with commas or spaces between them. */
export function typedWords(text: string): string[] {
  return normalized(text, 'NFKC')
    .split(/[\s,;]+/)
    .filter(Boolean);
}

/** Names typed one to a line, since a name may hold a comma. */
export function typedLines(text: string): string[] {
  return text.split('\n').filter((line) => line.trim() !== '');
}
