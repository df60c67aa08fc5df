import { randomUUID } from 'node:crypto';
import type { ArticleInput } from '@rare/core/contract/articles';
import type { Context } from '../../context';
import { diseaseIdOf } from '../diseases/diseases.service';
import { saveArticle } from './articles.service';

const FABRY = diseaseIdOf('324');
const REVIEWED = {
  en: 'Sample reviewer: the name and credential go here',
  ko: '예시 감수자: 이름과 자격이 여기에 표시돼요',
};

const SAMPLES: Pick<ArticleInput, 'title' | 'category' | 'diseaseIds' | 'body' | 'geneSymbols'>[] =
  [
    {
      title: 'Sample: what to bring to a first visit',
      category: 'general',
      diseaseIds: [],
      geneSymbols: [],
      body: 'This is a **sample article**, not medical advice.\n\n## Before you go\n\n- The medicines that you take, with their doses\n- When each symptom began, and how often it comes\n- Three questions, the most important first\n\n> Records can print all of this on one page for your doctor.',
    },
    {
      title: 'Sample: reading a gene test report',
      category: 'gene',
      diseaseIds: [FABRY],
      geneSymbols: ['GLA'],
      body: 'This **sample article** shows how the genes that an article names appear under it.\n\n## Questions to ask\n\n1. Which gene was tested?\n2. What does the result mean for me?\n3. Should my relatives be offered a test?',
    },
    {
      title: '예시: 치료를 시작하기 전에 물어볼 것들',
      category: 'treatment',
      diseaseIds: [FABRY],
      geneSymbols: [],
      body: '이 글은 **예시(Sample)**예요. 의학적 조언이 아니에요.\n\n## 진료 때 물어보세요\n\n- 치료는 얼마나 자주, 어디에서 받나요?\n- 일정을 놓치면 어떻게 하나요?\n- 어떤 증상이 생기면 바로 연락해야 하나요?',
    },
    {
      title: '예시: 임상시험 동의서를 읽기 전에',
      category: 'trial',
      diseaseIds: [],
      geneSymbols: [],
      body: '이 글은 **예시**예요. 의학적 조언이 아니에요.\n\n| 확인할 것 | 물어볼 말 |\n| --- | --- |\n| 기간 | 병원에 몇 번 가야 하나요? |\n| 비용 | 교통비가 지원되나요? |\n| 중단 | 그만두고 싶으면 누구에게 말하나요? |',
    },
  ];

export async function addSampleArticles(ctx: Context): Promise<void> {
  for (const sample of SAMPLES) {
    const reviewerCredential = REVIEWED[sample.title.startsWith('Sample') ? 'en' : 'ko'];
    await saveArticle(ctx, randomUUID(), { ...sample, reviewerCredential, status: 'published' });
  }
}
