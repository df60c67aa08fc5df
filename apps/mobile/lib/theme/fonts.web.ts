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
    // As style rules, the faces also reach the copy of the page that a shared picture is drawn from.
    const faces = Object.entries(FILES).map(
      ([weight, file]) =>
        `@font-face { font-family: Pretendard; font-weight: ${weight}; font-display: swap; src: url("${file}") }`,
    );
    document.head.appendChild(document.createElement('style')).textContent = faces.join('\n');
  }, []);
  return true;
}
