import { create } from 'zustand';

const REM = 16;

/** In rem, text follows the browser's font size as it follows a phone's font scale. */
export function textSize(points: number, maxScale?: number): string {
  return maxScale ? `min(${textRoom(points)}, ${points * maxScale}px)` : textRoom(points);
}

export function textRoom(points: number): string {
  return `${points / REM}rem`;
}

const measure = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize) / REM;

export const useFontScale = create(measure);
addEventListener('resize', () => useFontScale.setState(measure(), true));
