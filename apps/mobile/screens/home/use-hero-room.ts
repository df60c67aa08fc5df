import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../../lib/theme/text-scale';

/** The height that the shortest hero and the symptom shortcuts need. */
const LEAST_HEIGHT = 660;
const LINE_HEIGHT = 64;
const MOST_SPARE = 2;

/** How many more lines Home's hero may take, with the symptom shortcuts still on the first screen. */
export function useSpareLines(): number {
  const height = useWindowDimensions().height / useFontScale();
  return Math.min(MOST_SPARE, Math.max(0, Math.floor((height - LEAST_HEIGHT) / LINE_HEIGHT)));
}
