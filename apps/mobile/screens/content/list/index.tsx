import { articleCategory, type ArticleCategory } from '@rare/core/contract/articles';
import { useState, type ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { useText } from '../../../lib/i18n/text';
import { useArticles } from '../../../lib/queries/articles';
import { useDiseaseFacts } from '../../../lib/queries/diseases';
import { commonText } from '../../../locales/common';
import { contentText } from '../../../locales/content';
import { go, setParams } from '../../../navigation/go';
import { ALL_DISEASES, DiseaseFilter, diseaseFilterIds } from '../../catalogues/DiseaseFilter';
import { DiseaseSearch } from '../../catalogues/DiseasePicker';
import { Inline, Section } from '../../common/basics/layout';
import { ListScreen } from '../../frames/ListScreen';
import { Row, Rows } from '../../common/basics/Row';
import { Select } from '../../common/forms/Select';
import { Sheet } from '../../common/overlays/Sheet';
import { ArticleRow, FactsRow } from '../rows';

function FindDisease(): ReactElement {
  const t = useText(contentText);
  const [open, setOpen] = useState(false);
  const show = ({ id }: { id: string }): void => {
    setOpen(false);
    go('DiseaseFacts', { diseaseId: id });
  };
  return (
    <>
      <Row icon="magnifying-glass" title={t('findDisease')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('findDisease')} onClose={() => setOpen(false)}>
          <DiseaseSearch onPick={show} />
        </Sheet>
      )}
    </>
  );
}

export default function ContentScreen({ diseaseId }: { diseaseId?: string }): ReactElement {
  const t = useText(contentText);
  const common = useText(commonText);
  const member = useMember();
  const [category, setCategory] = useState<ArticleCategory>();
  const diseaseIds = diseaseFilterIds(diseaseId, member);
  const articles = useArticles({ diseaseId: diseaseIds, category });
  const chosenId = diseaseId === ALL_DISEASES ? undefined : diseaseId;
  const chosen = useDiseaseFacts(chosenId).data;
  const diseases = chosen ? [chosen] : diseaseId ? [] : (member?.diseases ?? []);
  const categories = [
    { value: undefined, label: t('anyCategory') },
    ...articleCategory.options.map((value) => ({ value, label: t(value) })),
  ];
  const showEverything = (): void => {
    setCategory(undefined);
    setParams({ diseaseId: ALL_DISEASES });
  };
  const isFiltered = Boolean(diseaseIds ?? category);
  return (
    <ListScreen
      tab
      title={common('Content')}
      eyebrow={t('eyebrow')}
      query={articles}
      renderItem={(article) => (
        <Rows>
          <ArticleRow article={article} />
        </Rows>
      )}
      empty={{
        icon: 'book-open',
        title: t('noArticles'),
        body: t('noArticlesBody'),
        action: isFiltered ? { label: t('showEverything'), onPress: showEverything } : undefined,
      }}
    >
      <Rows>
        {diseases.map((disease) => (
          <FactsRow key={disease.id} disease={disease} />
        ))}
        <Row
          icon="newspaper"
          title={t('news')}
          caption={t('newsCaption')}
          onPress={() => go('NewsList', { diseaseId: chosenId })}
        />
        <FindDisease />
      </Rows>
      <Section title={t('articles')}>
        <Inline wrap>
          <DiseaseFilter value={diseaseId} onChange={(id) => setParams({ diseaseId: id })} />
          <Select
            label={t('category')}
            options={categories}
            value={category}
            onChange={setCategory}
          />
        </Inline>
      </Section>
    </ListScreen>
  );
}
