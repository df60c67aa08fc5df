import { person as personSchema } from '@rare/core/contract/records/people';
import { useState, type ReactElement } from 'react';
import { confirm, toast } from '../../../lib/feedback';
import { useText } from '../../../lib/i18n/text';
import { removePerson, savePerson, useHousehold } from '../../../lib/records/people';
import { commonText } from '../../../locales/common';
import { peopleText } from '../../../locales/people';
import { Button, IconButton } from '../../common/basics/Button';
import { NameSheet } from '../../common/forms/NameSheet';
import { Row, Rows } from '../../common/basics/Row';
import { Screen } from '../../frames/Screen';
import { Loaded } from '../../common/loading/states';
import { NoRecords } from '../parts/NoRecords';
import { SyncMark } from '../parts/SyncMark';
import { Text } from '../../common/basics/Text';

/** Someone new has no id yet. */
interface Named {
  id?: string;
  name: string;
}

export default function PeopleScreen(): ReactElement {
  const t = useText(peopleText);
  const common = useText(commonText);
  const people = useHousehold();
  const [opened, setOpened] = useState<Named>();
  const editing = people.data?.people.find(({ id }) => id === opened?.id) ?? opened;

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
      footer={<Button icon="plus" label={t('add')} onPress={() => setOpened({ name: '' })} />}
    >
      <Loaded query={people}>
        {({ people: all }) =>
          all.length === 0 ? (
            <NoRecords icon="people-roof" title={t('empty')} body={t('emptyBody')} />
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
                    onPress={() => setOpened(person)}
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
      {editing && (
        <NameSheet
          title={t(editing.id ? 'rename' : 'add')}
          label={t('name')}
          name={editing.name}
          schema={personSchema}
          onSave={(name) =>
            savePerson(name, editing.id ? { ...editing, id: editing.id } : undefined).then(() =>
              toast(common('saved')),
            )
          }
          onClose={() => setOpened(undefined)}
        />
      )}
    </Screen>
  );
}
