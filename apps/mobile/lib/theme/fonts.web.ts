import type { FONT as phone } from './fonts';

const fontFamily = 'Pretendard, system-ui, "Apple SD Gothic Neo", "Malgun Gothic", sans-serif';

export const FONT: typeof phone = {
  regular: { fontFamily, fontWeight: '400' },
  bold: { fontFamily, fontWeight: '700' },
};

/** The first paint does not wait: it uses the system's font until `loadWebFonts` has run. */
export function useAppFonts(): boolean {
  return true;
}
