import { PixelRatio, useWindowDimensions } from 'react-native';

/** A font size or line height. A phone applies its font scale, and any limit on it, by itself. */
export function textSize(points: number, _maxScale?: number): number {
  return points;
}

/** A length that holds text, and so grows with the reader's text size. */
export function textRoom(points: number): number {
  return points * PixelRatio.getFontScale();
}

export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
