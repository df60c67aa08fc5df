import { useEffect } from 'react';
import type { FONT as phone } from './fonts';

const fontFamily = 'Pretendard, system-ui, "Apple SD Gothic Neo", "Malgun Gothic", sans-serif';

export const FONT: typeof phone = {
  regular: { fontFamily, fontWeight: '400' },
  bold: { fontFamily, fontWeight: '700' },
};

const FILES: Record<string, string> = {
  400: require('../../assets/fonts/Pretendard-Regular.subset.woff2'),
  700: require('../../assets/fonts/Pretendard-Bold.subset.woff2'),
};

/** The first paint does not wait: it uses the system's font, and Pretendard swaps in. */
export function useAppFonts(): boolean {
  useEffect(() => {
    for (const [weight, file] of Object.entries(FILES)) {
      document.fonts.add(new FontFace('Pretendard', `url(${file})`, { weight, display: 'swap' }));
    }
  }, []);
  return true;
}
