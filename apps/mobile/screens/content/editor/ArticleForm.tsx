import { articleCategory, articleInput } from '@rare/core/contract/articles';
import type { Article, ArticleStatus } from '@rare/core/contract/articles';
import { hasCode } from '@rare/core/contract/errors';
import { useState, type ReactElement } from 'react';
import { editing } from '../../../lib/forms/options';
import { typedWords } from '../../../lib/forms/typed-list';
import { useForm, type Form } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { refetchDeskArticle, removeArticle, saveArticle } from '../../../lib/queries/articles';
import { useWide } from '../../../lib/theme/theme';
import { articleDeskText } from '../../../locales/article-desk';
import { commonText } from '../../../locales/common';
import { contentText } from '../../../locales/content';
import { Banner } from '../../common/basics/Banner';
import { IconButton } from '../../common/basics/Button';
import { Chips, Segmented } from '../../common/forms/Chips';
import { DiseasePicker } from '../../catalogues/DiseasePicker';
import { savedAndGoBack, deleteAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { Column, Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';
import { ArticleText } from '../ArticleText';

type Values = Pick<Article, 'status' | 'title' | 'category' | 'diseases' | 'body'> & {
  reviewerCredential: string;
  geneSymbols: string;
};

const VIEWS = ['write', 'preview'] as const;

function valuesOf(article?: Article): Values {
  return {
    status: article?.status ?? 'draft',
    title: article?.title ?? '',
    category: article?.category ?? 'general',
    diseases: article?.diseases ?? [],
    body: article?.body ?? '',
    reviewerCredential: article?.reviewerCredential ?? '',
    geneSymbols: article?.geneSymbols.join(', ') ?? '',
  };
}

function Fields({ form }: { form: Form<Values> }): ReactElement {
  const t = useText(articleDeskText);
  const content = useText(contentText);
  const categories = articleCategory.options.map((value) => ({ value, label: content(value) }));
  return (
    <>
      <TextField label={t('title')} {...form.field('title')} />
      <TextField
        label={t('credential')}
        hint={t('credentialHint')}
        {...form.field('reviewerCredential')}
      />
      <Chips label={content('category')} options={categories} {...form.field('category')} />
      <DiseasePicker
        label={t('diseases')}
        hint={t('diseasesHint')}
        {...form.field('diseases')}
        error={form.errorAt('diseaseIds')}
      />
      <TextField
        multiline
        numberOfLines={14}
        label={t('body')}
        hint={t('bodyHint')}
        {...form.field('body')}
      />
      <TextField
        optional
        autoCapitalize="none"
        autoCorrect={false}
        label={t('genes')}
        hint={t('genesHint')}
        {...form.field('geneSymbols')}
      />
    </>
  );
}

export function ArticleForm({ article }: { article?: Article }): ReactElement {
  const t = useText(articleDeskText);
  const common = useText(commonText);
  const content = useText(contentText);
  const sideBySide = useWide();
  const [deleted, setDeleted] = useState(false);
  const [view, setView] = useState<(typeof VIEWS)[number]>('write');
  const draft = `article:${article?.id ?? 'new'}`;
  const form = useForm({
    schema: articleInput,
    ...editing(article, valuesOf, refetchDeskArticle, valuesOf()),
    describe: {
      title: t('title'),
      reviewerCredential: t('credential'),
      category: [content('category'), (category) => content(category)],
      diseases: t('diseases'),
      body: t('body'),
      geneSymbols: t('genes'),
    },
    draft,
    earlierDraft: {
      name: draft,
      isCurrent: (kept) => 'basedOn' in kept && kept.basedOn === article?.updatedAt,
    },
    toInput: (values) => ({
      ...values,
      diseaseIds: values.diseases.map(({ id }) => id),
      geneSymbols: typedWords(values.geneSymbols),
    }),
    async onSubmit(input, _values, { id, version }) {
      await saveArticle(article?.id ?? id, { ...input, version: deleted ? 0 : version }).catch(
        (error: unknown) => {
          // A taken id means that someone else has brought it back.
          if (hasCode(error, 'not_found', 'id_taken')) setDeleted(error.code === 'not_found');
          throw error;
        },
      );
      savedAndGoBack(t(input.status === 'published' ? 'wasPublished' : 'savedAsDraft'));
    },
  });
  // The pressed button sets the status, so a plain save does not undo a colleague's withdrawal.
  const submitAs = (wanted: ArticleStatus) => (): Promise<void> => {
    form.set({ status: wanted });
    setView('write');
    return form.submit();
  };
  const remove = ({ id }: Article): Promise<void> =>
    deleteAndGoBack({ title: t('deleteTitle'), body: t('deleteBody') }, () =>
      removeArticle(id).then(form.reset),
    );
  const isPublished = article?.status === 'published';
  return (
    <FormScreen
      wide
      title={t(article ? 'editArticle' : 'newArticle')}
      actions={
        article && (
          <IconButton icon="trash" label={common('delete')} onPress={() => remove(article)} />
        )
      }
      form={{ ...form, submit: submitAs('published') }}
      submitLabel={isPublished ? common('save') : t('publish')}
      otherWay={{ label: t(isPublished ? 'unpublish' : 'saveDraft'), onPress: submitAs('draft') }}
    >
      {deleted && <Banner kind="warning" message={t('deletedMeanwhile')} />}
      {!sideBySide && (
        <Segmented
          label={t('preview')}
          options={VIEWS.map((value) => ({ value, label: t(value) }))}
          value={view}
          onChange={setView}
        />
      )}
      <Inline gap="xl" align="flex-start">
        {(sideBySide || view === 'write') && (
          <Column grow gap="lg">
            <Fields form={form} />
          </Column>
        )}
        {(sideBySide || view === 'preview') && (
          <Column grow gap="lg">
            {sideBySide && (
              <Text variant="caption" bold>
                {t('preview')}
              </Text>
            )}
            <ArticleText article={{ ...form.values, publishedAt: article?.publishedAt ?? null }} />
          </Column>
        )}
      </Inline>
    </FormScreen>
  );
}
