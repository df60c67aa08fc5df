import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';

export const FONT: Record<'regular' | 'bold', Pick<TextStyle, 'fontFamily' | 'fontWeight'>> = {
  regular: { fontFamily: 'Pretendard-Regular' },
  bold: { fontFamily: 'Pretendard-Bold' },
};

/** True once text can be drawn. If the files fail to load, the system's font stands in. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    'Pretendard-Regular': require('../../assets/fonts/Pretendard-Regular.otf'),
    'Pretendard-Bold': require('../../assets/fonts/Pretendard-Bold.otf'),
  });
  return loaded || error !== null;
}
