import type { Saved } from '@rare/core/contract/records/kinds';
import { symptom as symptomBody, type Symptom } from '@rare/core/contract/records/symptoms';
import { symptomNamed, type ListedSymptom } from '@rare/core/rules/symptoms/symptom-list';
import { nameKey } from '@rare/core/rules/text/text';
import { useState, type ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { dotted } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useActivePersonId } from '../../../lib/records/people';
import { saveRecords } from '../../../lib/records/store';
import { changeItems, hasEntries, loadSymptoms } from '../../../lib/records/symptoms';
import { useRecords } from '../../../lib/records/use-records';
import { useIsCatchingUp, useFirstSync } from '../../../lib/sync/status';
import { toastWithUndo } from '../../../lib/undo';
import { commonText } from '../../../locales/common';
import { symptomText } from '../../../locales/symptoms';
import { go } from '../../../navigation/go';
import { Row, Rows } from '../../common/basics/Row';
import { Text } from '../../common/basics/Text';
import { NameSheet } from '../../common/forms/NameSheet';
import { Menu } from '../../common/forms/Select';
import { Loaded } from '../../common/loading/states';
import { Sheet } from '../../common/overlays/Sheet';
import { Screen } from '../../frames/Screen';
import { ActivePerson } from '../../records/parts/ActivePerson';
import { NoRecords } from '../../records/parts/NoRecords';

interface Props {
  symptom: ListedSymptom;
  list: ListedSymptom[];
  onRename(name: string): Promise<void>;
  onClose(): void;
}

function RenameSheet({ symptom, list, onRename, onClose }: Props): ReactElement {
  const t = useText(symptomText);
  const isFree = (name: string): boolean =>
    nameKey(name) === nameKey(symptom.name) || !symptomNamed(list, name);
  const schema = symptomBody
    .pick({ name: true })
    .refine(({ name }) => isFree(name), { path: ['name'], error: 'symptom_exists' });
  return (
    <NameSheet
      title={t('rename')}
      label={t('name')}
      name={symptom.name}
      schema={schema}
      onSave={onRename}
      onClose={onClose}
    />
  );
}

async function apply(
  message: string,
  items: Saved<'symptom'>[],
  to: Partial<Symptom>,
): Promise<void> {
  toastWithUndo(message, await saveRecords(changeItems(items, to)));
}

interface ItemProps {
  symptom: ListedSymptom;
  list: ListedSymptom[];
  /** It is known to have no entries. */
  unused: boolean;
}

function ListItem({ symptom, list, unused }: ItemProps): ReactElement {
  const common = useText(commonText);
  const t = useText(symptomText);
  const [sheet, setSheet] = useState<'rename' | 'merge'>();
  const close = (): void => setSheet(undefined);
  const { name, hidden, timed, own, merged } = symptom;
  const others = list.filter((other) => other !== symptom);
  const mergedNames = [...new Set(merged.map((item) => item.name))];

  const separate = (from: string): Promise<void> => {
    const items = merged.filter((item) => item.name === from);
    return apply(t('separated'), items, { mergedInto: null });
  };
  const mergeInto = async (target: ListedSymptom): Promise<void> => {
    close();
    // A merge that two phones made in a circle has left its mark on the target.
    const writes = [
      ...changeItems(own, { mergedInto: target.id }),
      ...changeItems(target.own, { mergedInto: null }),
    ];
    toastWithUndo(t('merged', { name: target.name }), await saveRecords(writes));
  };
  const remove = async (): Promise<void> => {
    if (await hasEntries(symptom)) return toast(t('inUse'));
    const undo = await saveRecords(symptom.ids.map((id) => ({ kind: 'symptom', id, body: null })));
    toastWithUndo(common('deleted'), undo);
  };
  const menu = (
    <Menu
      label={t('change', { name })}
      items={[
        { title: t('rename'), icon: 'pen', onPress: () => setSheet('rename') },
        !hidden && {
          title: t(timed ? 'untime' : 'timed'),
          icon: 'stopwatch',
          onPress: () => apply(t(timed ? 'timerOff' : 'timerOn'), own, { timed: !timed }),
        },
        others.length > 0 && {
          title: t('merge'),
          icon: 'code-merge',
          onPress: () => setSheet('merge'),
        },
        ...mergedNames.map((from) => ({
          title: t('separate', { name: from }),
          icon: 'code-branch' as const,
          onPress: () => separate(from),
        })),
        {
          title: t(hidden ? 'show' : 'hide'),
          icon: hidden ? 'eye' : 'eye-slash',
          onPress: () => apply(t(hidden ? 'shown' : 'hidden'), own, { hidden: !hidden }),
        },
        unused && {
          title: common('delete'),
          icon: 'trash-can',
          destructive: true,
          onPress: remove,
        },
      ]}
    />
  );

  return (
    <>
      <Row
        icon={hidden ? 'eye-slash' : 'wave-square'}
        title={name}
        caption={dotted(
          hidden ? t('hidden') : timed && t('hasTimer'),
          merged.length > 0 && t('includes', { names: mergedNames.join(', ') }),
        )}
        trailing={menu}
      />
      {sheet === 'rename' && (
        <RenameSheet
          {...{ symptom, list }}
          onRename={(to) => apply(t('renamed'), own, { name: to })}
          onClose={close}
        />
      )}
      {sheet === 'merge' && (
        <Sheet title={t('mergeInto', { name })} onClose={close}>
          <Rows>
            {others.map((other) => (
              <Row key={other.id} title={other.name} onPress={() => mergeInto(other)} />
            ))}
          </Rows>
        </Sheet>
      )}
    </>
  );
}

export default function SymptomListScreen(): ReactElement {
  const t = useText(symptomText);
  const personId = useActivePersonId();
  const query = useRecords(['symptom', 'symptomEntry'], ['symptomsInUse', personId], async () => {
    const list = await loadSymptoms(personId);
    return { list, used: await Promise.all(list.map(hasEntries)) };
  });
  // Until a new device has all of the history, a symptom with old entries looks unused.
  const firstSync = useFirstSync();
  const isWhole = !useIsCatchingUp() && !firstSync;
  const action = { label: t('log'), onPress: () => go('LogSymptom') };
  return (
    <Screen title={t('list')}>
      <ActivePerson />
      <Loaded query={query}>
        {({ list, used }) =>
          list.length === 0 ? (
            <NoRecords icon="wave-square" title={t('none')} action={action} />
          ) : (
            <>
              <Rows>
                {list.map((symptom, at) => (
                  <ListItem
                    key={symptom.id}
                    symptom={symptom}
                    list={list}
                    unused={isWhole && !used[at]}
                  />
                ))}
              </Rows>
              <Text variant="caption">{t('listNote')}</Text>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
