/** Each in its own language, so that it can be found from the other. */
export const LANGUAGES = [
  { value: 'ko', label: '한국어' },
  { value: 'en', label: 'English' },
] as const;
