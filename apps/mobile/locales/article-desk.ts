import { defineText } from '../lib/i18n/text';

export const articleDeskText = defineText('articleDesk', {
  desk: { en: 'Articles', ko: '질환 정보 글' },
  draft: { en: 'Drafts', ko: '초안' },
  published: { en: 'Published', ko: '발행됨' },
  noDrafts: { en: 'No drafts', ko: '초안이 없어요' },
  nonePublished: { en: 'Nothing is published yet', ko: '발행한 글이 없어요' },
  newArticle: { en: 'New article', ko: '새 글 쓰기' },
  editArticle: { en: 'Edit article', ko: '글 수정' },
  write: { en: 'Write', ko: '작성' },
  preview: { en: 'Preview', ko: '미리 보기' },
  title: { en: 'Title', ko: '제목' },
  diseases: { en: 'Diseases', ko: '질환' },
  diseasesHint: {
    en: 'With none, it is shown for every disease.',
    ko: '고르지 않으면 모든 질환에 보여요.',
  },
  body: { en: 'Body', ko: '본문' },
  bodyHint: {
    en: 'Markdown: ## heading, **bold**, - list, [link](https://…) and tables. HTML stays text, and an image becomes a link.',
    ko: '마크다운을 쓸 수 있어요: ## 소제목, **굵게**, - 목록, [링크](https://…), 표. HTML은 글자로, 이미지는 링크로 보여요.',
  },
  genes: { en: 'Gene symbols', ko: '유전자 기호' },
  genesHint: {
    en: 'Such as GLA, C9orf72. Their association scores appear under the article.',
    ko: '예: GLA, C9orf72. 글 아래에 연관성 점수가 나와요.',
  },
  credential: { en: 'Reviewer’s credential', ko: '감수자 정보' },
  credentialHint: {
    en: 'The name, speciality and hospital that readers see. Needed to publish.',
    ko: '독자에게 보이는 이름, 전문 과목, 소속이에요. 발행하려면 꼭 필요해요.',
  },
  publish: { en: 'Publish', ko: '발행' },
  saveDraft: { en: 'Save draft', ko: '초안 저장' },
  unpublish: { en: 'Unpublish', ko: '발행 취소' },
  wasPublished: { en: 'The article is published', ko: '발행했어요' },
  savedAsDraft: { en: 'Saved as a draft', ko: '초안으로 저장했어요' },
  deletedMeanwhile: {
    en: 'Another editor has deleted this article. Saving again brings it back with your text.',
    ko: '다른 편집자가 이 글을 삭제했어요. 다시 저장하면 지금 내용으로 되살아나요.',
  },
  deleteTitle: { en: 'Delete this article?', ko: '이 글을 삭제할까요?' },
  deleteBody: { en: 'This cannot be undone.', ko: '삭제하면 되돌릴 수 없어요.' },
});
