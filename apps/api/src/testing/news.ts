import { EMPTY_DRAFT } from '@rare/core/contract/news-content';

/** The body that publishes a new summary in both languages. */
export function finishedNews(diseaseIds: string[], overrides = {}) {
  return {
    ...EMPTY_DRAFT,
    version: 0,
    titleKo: '새 효소 치료 연구',
    summaryKo: '마흔 명이 참여했어요.',
    meaningKo: '지금 달라지는 것은 없어요.',
    titleEn: 'A new enzyme study',
    summaryEn: 'Forty people took part.',
    meaningEn: 'Nothing changes today.',
    diseaseIds,
    sourceRegion: 'international' as const,
    evidence: 'phase_3' as const,
    sourceName: 'Test Journal',
    sourceDate: '2026-12',
    sourceLink: 'https://journal.example/40',
    reviewerCredential: 'Test reviewer, nephrology',
    ...overrides,
  };
}
