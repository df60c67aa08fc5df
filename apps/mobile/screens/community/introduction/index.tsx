import { introductionInput, MAX_INTRODUCTION_LENGTH } from '@rare/core/contract/introductions';
import type { OwnIntroduction } from '@rare/core/contract/introductions';
import { textLength } from '@rare/core/rules/text/text';
import type { ReactElement } from 'react';
import { editing } from '../../../lib/forms/options';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { refetchOwnIntroduction, saveIntroduction } from '../../../lib/queries/introductions';
import { useOwnIntroduction } from '../../../lib/queries/introductions';
import { communityText } from '../../../locales/community';
import { composeText } from '../../../locales/compose';
import { Banner } from '../../common/basics/Banner';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { meantToPublish } from '../writing';

function Editing({ own }: { own: OwnIntroduction }): ReactElement {
  const t = useText(composeText);
  const community = useText(communityText);
  const form = useForm({
    schema: introductionInput,
    draft: 'introduction',
    ...editing(own, ({ body, shown }) => ({ body, shown }), refetchOwnIntroduction),
    describe: { body: t('aboutMe'), shown: t('showIntroduction') },
    async onSubmit(input, { body }, { version }) {
      if (input.shown && !(await meantToPublish(body))) return false;
      await saveIntroduction({ ...input, version });
      return savedAndGoBack();
    },
  });
  return (
    <FormScreen title={community('myIntroduction')} form={form}>
      {own.underReview && <Banner kind="warning" message={t('introductionHidden')} />}
      <TextField
        optional
        multiline
        numberOfLines={5}
        label={t('aboutMe')}
        placeholder={t('aboutMeExample')}
        hint={`${textLength(form.values.body.trim())} / ${MAX_INTRODUCTION_LENGTH}`}
        {...form.field('body')}
      />
      <Toggle
        kind="checkbox"
        label={t('showIntroduction')}
        caption={t('showingReveals')}
        {...form.field('shown')}
      />
    </FormScreen>
  );
}

export default function MyIntroductionScreen(): ReactElement {
  const t = useText(communityText);
  return (
    <LoadedScreen title={t('myIntroduction')} query={useOwnIntroduction()}>
      {(own) => <Editing own={own} />}
    </LoadedScreen>
  );
}
