import { MOST_PHOTOS, type PhotoParent } from '@rare/core/contract/records/photos';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalFile } from '../../../lib/files/pick-file';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { loadCodeWords, wordError } from '../../../lib/i18n/problems';
import { useText } from '../../../lib/i18n/text';
import { CAN_TAKE_PHOTOS, pickImages, takePhoto } from '../../../lib/images/pick';
import { newPhoto, usePicture, type NewPhoto } from '../../../lib/photos/photos';
import { SPACE } from '../../../lib/theme/tokens';
import { attachmentsText } from '../../../locales/attachments';
import { recordPhotoText } from '../../../locales/record-photos';
import { PhotoFrame, type PhotoProps } from '../../attachments/Photo';
import { Viewer } from '../../attachments/Viewer';
import { Banner } from '../../common/basics/Banner';
import { Button, IconButton } from '../../common/basics/Button';
import { Pill } from '../../common/basics/Card';
import { Column, Inline, Section } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { Touch } from '../../common/basics/Touch';

/** While the full picture cannot be had, its thumbnail stands in, and says so. */
function PrivatePhoto({ size = 'thumbnail', ...props }: PhotoProps): ReactElement {
  const t = useText(recordPhotoText);
  const attachments = useText(attachmentsText);
  const { uri, problem } = usePicture(props.id, size);
  const small = usePicture(props.id, 'thumbnail', problem === 'failed').uri;
  const words = problem === 'elsewhere' ? t('elsewhere') : attachments('photoFailed');
  const standsIn = problem === 'failed' && small !== undefined;
  return (
    <PhotoFrame
      {...props}
      size={size}
      uri={standsIn ? small : uri}
      remark={problem && (standsIn ? t('reduced') : words)}
    />
  );
}

function Tiles({ photos, onRemove }: Pick<Props, 'photos' | 'onRemove'>): ReactElement {
  const t = useText(recordPhotoText);
  const attachments = useText(attachmentsText);
  const formats = useFormats();
  const [opened, setOpened] = useState<number>();
  const shown = photos.map((photo, at) => {
    const description = t('addedOn', { date: formats.date(photo.addedAt) });
    const position = attachments('photo', { number: at + 1, count: photos.length });
    return { ...photo, description, label: dotted(position, description) };
  });
  const remove = async (id: string): Promise<void> => {
    // Undo is offered on the screen behind.
    setOpened(undefined);
    await onRemove(id);
  };
  return (
    <View style={styles.grid}>
      {shown.map(({ id, label, addedAt }, at) => (
        <Touch key={id} label={label} onPress={() => setOpened(at)} style={styles.tile}>
          <PrivatePhoto id={id} label={label} style={styles.photo} />
          <Text variant="caption">{formats.date(addedAt)}</Text>
        </Touch>
      ))}
      {opened !== undefined && (
        <Viewer
          photos={shown}
          first={opened}
          Shown={PrivatePhoto}
          action={(id) => (
            <IconButton icon="trash" label={t('remove')} onPress={() => remove(id)} />
          )}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}

interface Props {
  kind: PhotoParent;
  photos: NewPhoto[];
  onAdd(added: NewPhoto[]): unknown;
  onRemove(id: string): unknown;
  /** What there is to say about sending them. */
  children?: ReactNode;
}

/** Private photos with their viewer, and the buttons that add more. */
export function PhotoSection({ kind, photos, onAdd, onRemove, children }: Props): ReactElement {
  const t = useText(recordPhotoText);
  const attachments = useText(attachmentsText);
  const [problem, setProblem] = useState<string>();
  const room = MOST_PHOTOS - photos.length;
  const isFull = t('full', { most: MOST_PHOTOS });

  const add = async (picking: Promise<LocalFile[]>, ifRefused: string): Promise<void> => {
    const picked = await picking.catch(() => undefined);
    if (!picked) return setProblem(ifRefused);
    setProblem(undefined);
    const failures: unknown[] = [];
    const added: NewPhoto[] = [];
    for (const file of picked.slice(0, room))
      await newPhoto(file).then(
        (photo) => added.push(photo),
        (error: unknown) => failures.push(error),
      );
    await onAdd(added);
    const count = failures.length + Math.max(0, picked.length - room);
    if (count === 0) return;
    await loadCodeWords();
    setProblem(t('notAdded', { count, reason: failures[0] ? wordError(failures[0]) : isFull }));
  };

  return (
    <Section title={t('title')} aside={<Pill bare icon="lock" tone="soft" label={t('onlyYou')} />}>
      {photos.length > 0 ? (
        <Tiles photos={photos} onRemove={onRemove} />
      ) : (
        <Text variant="caption">{`${t(`hint.${kind}`)} ${t('noLocation')}`}</Text>
      )}
      <Column aria-live="polite">
        {children}
        {problem !== undefined && <Banner kind="danger" message={problem} />}
        {room > 0 ? (
          <Inline wrap>
            {CAN_TAKE_PHOTOS && (
              <Button
                small
                grow
                kind="outline"
                icon="camera"
                label={t('take')}
                onPress={() => add(takePhoto(), t('noCamera'))}
              />
            )}
            <Button
              small
              grow
              kind="outline"
              icon="image"
              label={t('choose')}
              onPress={() => add(pickImages(room), attachments('pickFailed'))}
            />
          </Inline>
        ) : (
          <Text variant="caption">{isFull}</Text>
        )}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  tile: { width: '33.3%', padding: SPACE.xs, gap: SPACE.xs, justifyContent: 'flex-start' },
  photo: { width: '100%', aspectRatio: 1 },
});
