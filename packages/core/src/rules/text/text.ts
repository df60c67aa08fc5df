import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Spaces, fillers, joiners, direction marks and variation selectors: nothing that can be seen. */
const INVISIBLE =
  // eslint-disable-next-line no-misleading-character-class -- each mark is matched on its own
  /[\s\u00ad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\uffa0\u{e0000}-\u{e0fff}]/gu;

/** Control characters other than tab and line breaks, and halves of a surrogate pair. */
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;

/** Far more marks than any script puts on one letter. The half-width ones become marks in NFKC. */
const PILE_OF_MARKS = /([\p{M}\uff9e\uff9f]{32})/u;
const SHORT_TEXT = 256;

/**
 * `String.normalize` in linear time. That sorts each run of marks at a cost of its length squared,
 * so a pile of them is given to it in pieces.
 */
export function normalized(text: string, form: 'NFC' | 'NFD' | 'NFKC' | 'NFKD'): string {
  const pieces = text.length > SHORT_TEXT ? text.split(PILE_OF_MARKS) : [text];
  return pieces.map((piece) => piece.normalize(form)).join('');
}

/** The form in which every text is stored: NFC, LF line ends, no space around it. */
export function tidyText(text: string): string {
  return normalized(text, 'NFC').replace(/\r\n?/g, '\n').trim();
}

/** Length as people count it: a syllable or a whole emoji is one character. */
export function textLength(text: string): number {
  return countGraphemes(text);
}

export function isBlank(text: string): boolean {
  return text.replace(INVISIBLE, '') === '';
}

export function isStorable(text: string): boolean {
  return !UNSTORABLE.test(text);
}

/** Equal for two names that look the same: case, width, spaces and invisible marks are dropped. */
export function nameKey(text: string): string {
  return normalized(text, 'NFKC').replace(INVISIBLE, '').toLowerCase();
}

/** The first `max` UTF-16 units of a text on one line, for previews. Never splits a character. */
export function excerpt(text: string, max: number): string {
  const line = text.replace(/\s+/g, ' ');
  return line.length <= max ? line : `${line.slice(0, max).replace(/[\ud800-\udbff]$/, '')}…`;
}
