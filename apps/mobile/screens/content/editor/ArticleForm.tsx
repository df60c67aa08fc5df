import { articleCategory, articleInput } from '@rare/core/contract/articles';
import type { Article, ArticleStatus } from '@rare/core/contract/articles';
import { hasCode } from '@rare/core/contract/errors';
import { useRef, useState, type ReactElement } from 'react';
import { typedWords } from '../../../lib/forms/typed-list';
import { useForm, type Form } from '../../../lib/forms/use-form';
import { useUnspentId } from '../../../lib/forms/use-unspent-id';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { newId } from '../../../lib/ids';
import {
  cachedArticles,
  fetchDeskArticle,
  removeArticle,
  saveArticle,
} from '../../../lib/queries/articles';
import { useWide } from '../../../lib/theme/theme';
import { articleDeskText } from '../../../locales/article-desk';
import { commonText } from '../../../locales/common';
import { contentText } from '../../../locales/content';
import { Banner } from '../../common/basics/Banner';
import { IconButton } from '../../common/basics/Button';
import { Chips, Segmented } from '../../common/forms/Chips';
import { DiseasePicker } from '../../catalogues/DiseasePicker';
import { EditConflict } from '../../common/forms/OldConflict';
import { savedAndGoBack, deleteAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { Column, Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';
import { ArticleText } from '../ArticleText';

type Values = Pick<Article, 'id' | 'title' | 'category' | 'diseases' | 'body'> & {
  reviewerCredential: string;
  geneSymbols: string;
  basedOn?: string;
};

const VIEWS = ['write', 'preview'] as const;

function valuesOf(article: Article | undefined): Values {
  return {
    id: article?.id ?? newId(),
    title: article?.title ?? '',
    category: article?.category ?? 'general',
    diseases: article?.diseases ?? [],
    body: article?.body ?? '',
    reviewerCredential: article?.reviewerCredential ?? '',
    geneSymbols: article?.geneSymbols.join(', ') ?? '',
    basedOn: article?.updatedAt,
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
  const formats = useFormats();
  const sideBySide = useWide();
  const [theirs, setTheirs] = useState<Article>();
  const [view, setView] = useState<(typeof VIEWS)[number]>('write');
  const [initialValues] = useState(() => valuesOf(article));
  // The two buttons submit the same values, and the pressed one says as what.
  const status = useRef<ArticleStatus>('draft');
  const form = useForm({
    schema: articleInput,
    initialValues,
    draft: `article:${article?.id ?? 'new'}`,
    toInput: (values) => ({
      ...values,
      diseaseIds: values.diseases.map(({ id }) => id),
      geneSymbols: typedWords(values.geneSymbols),
      status: status.current,
    }),
    async onSubmit(input, { id }) {
      await saveArticle(id, input).catch(async (error: unknown) => {
        if (hasCode(error, 'article_conflict')) setTheirs(await fetchDeskArticle(id));
        if (hasCode(error, 'not_found')) form.set({ basedOn: undefined });
        throw error;
      });
      savedAndGoBack(t(input.status === 'published' ? 'wasPublished' : 'savedAsDraft'));
    },
  });
  useUnspentId(form, article ? undefined : cachedArticles);
  const submitAs = (wanted: ArticleStatus) => (): Promise<void> => {
    status.current = wanted;
    setView('write');
    return form.submit();
  };
  const remove = (): Promise<void> =>
    deleteAndGoBack({ title: t('deleteTitle'), body: t('deleteBody') }, () =>
      removeArticle(initialValues.id).then(form.reset),
    );
  const goOnWith = (change: Partial<Values>): void => {
    form.set(change);
    setTheirs(undefined);
  };
  const isPublished = article?.status === 'published';
  return (
    <FormScreen
      wide
      title={t(article ? 'editArticle' : 'newArticle')}
      actions={article && <IconButton icon="trash" label={common('delete')} onPress={remove} />}
      form={{ ...form, submit: submitAs('published') }}
      submitLabel={isPublished ? common('save') : t('publish')}
      otherWay={{ label: t(isPublished ? 'unpublish' : 'saveDraft'), onPress: submitAs('draft') }}
      footer={
        theirs && (
          <EditConflict
            message={t('conflict', { time: formats.dayAndTime(theirs.updatedAt) })}
            onTakeTheirs={() => goOnWith(valuesOf(theirs))}
            onKeepMine={() => goOnWith({ basedOn: theirs.updatedAt })}
          >
            <ArticleText article={theirs} />
          </EditConflict>
        )
      }
    >
      {article && !form.values.basedOn && <Banner kind="warning" message={t('deletedMeanwhile')} />}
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
