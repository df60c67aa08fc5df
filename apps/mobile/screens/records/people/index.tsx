import { person as personSchema } from '@rare/core/contract/records/people';
import { useState, type ReactElement } from 'react';
import { confirm, toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { removePerson, savePerson, usePeopleQuery } from '../../../lib/records/people';
import { commonText } from '../../../locales/common';
import { peopleText } from '../../../locales/people';
import { Button, IconButton } from '../../common/Button';
import { Submit } from '../../common/FormScreen';
import { Row, Rows } from '../../common/Row';
import { Screen } from '../../common/Screen';
import { Sheet } from '../../common/Sheet';
import { Empty, Loaded } from '../../common/states';
import { SyncMark } from '../../common/SyncMark';
import { Text } from '../../common/Text';
import { TextField } from '../../common/TextField';

/** Someone new has no id yet. */
interface Named {
  id?: string;
  name: string;
}

function NameSheet({ person, onClose }: { person: Named; onClose(): void }): ReactElement {
  const [t, common] = [useText(peopleText), useText(commonText)];
  const form = useForm({
    schema: personSchema,
    initialValues: { name: person.name },
    async onSubmit({ name }) {
      await savePerson(name, person.id);
      onClose();
      toast(common('saved'));
    },
  });
  return (
    <Sheet title={t(person.id ? 'rename' : 'add')} onClose={onClose}>
      <TextField
        autoFocus
        label={t('name')}
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      <Submit form={form} />
    </Sheet>
  );
}

export default function PeopleScreen(): ReactElement {
  const t = useText(peopleText);
  const people = usePeopleQuery();
  const [editing, setEditing] = useState<Named>();

  const remove = async ({ id, name }: Required<Named>): Promise<void> => {
    const question = { title: t('removeTitle', { name }), body: t('removeBody') };
    if (!(await confirm({ ...question, confirmLabel: t('removeConfirm'), destructive: true })))
      return;
    await removePerson(id);
    toast(t('removed', { name }));
  };

  return (
    <Screen
      title={t('title')}
      footer={<Button icon="plus" label={t('add')} onPress={() => setEditing({ name: '' })} />}
    >
      <Loaded query={people}>
        {(all) =>
          all.length === 0 ? (
            <Empty icon="people-roof" title={t('empty')} body={t('emptyBody')} />
          ) : (
            <>
              <Text variant="caption">{t('intro')}</Text>
              <Rows>
                {all.map((person) => (
                  <Row
                    key={person.id}
                    icon="user"
                    title={person.name}
                    caption={t('rename')}
                    marks={<SyncMark record={person} />}
                    onPress={() => setEditing(person)}
                    trailing={
                      <IconButton
                        bare
                        icon="trash-can"
                        label={t('remove', { name: person.name })}
                        onPress={() => remove(person)}
                      />
                    }
                  />
                ))}
              </Rows>
            </>
          )
        }
      </Loaded>
      {editing && <NameSheet person={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
