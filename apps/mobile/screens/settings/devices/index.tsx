import { deviceNaming, type Device } from '@rare/core/contract/settings';
import { useState, type ReactElement } from 'react';
import { nameThisDevice } from '../../../lib/account/device-name';
import { useThisDevice } from '../../../lib/account/this-device';
import { confirm, toast } from '../../../lib/feedback';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { signOutDevice, useDevices } from '../../../lib/queries/settings';
import { settingsText } from '../../../locales/settings';
import { IconButton } from '../../common/basics/Button';
import { Pill } from '../../common/basics/Card';
import { NameSheet } from '../../common/forms/NameSheet';
import { ShowMore } from '../../frames/ListScreen';
import { Row, Rows } from '../../common/basics/Row';
import { Screen } from '../../frames/Screen';
import { Loaded } from '../../common/loading/states';

/** An emptied field takes the name away. */
const typedName = deviceNaming.transform(({ name }) => ({ name: name ?? '' }));

/** It works offline, so it does not wait for the list. */
function Naming(): ReactElement {
  const t = useText(settingsText);
  const { name } = useThisDevice();
  const [open, setOpen] = useState(false);
  const title = t(name ? 'renameDevice' : 'nameDevice');
  const save = async (typed: string): Promise<void> => {
    nameThisDevice(typed || null);
    toast(t('deviceNamed'));
  };
  return (
    <>
      <Rows>
        <Row
          icon="pen"
          title={title}
          caption={name ?? t('deviceNameHint')}
          onPress={() => setOpen(true)}
        />
      </Rows>
      {open && (
        <NameSheet
          title={title}
          label={t('deviceName')}
          name={name ?? ''}
          schema={typedName}
          onSave={save}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function DeviceRow(session: Device): ReactElement {
  const { id, device, current, createdAt, refreshedAt } = session;
  const t = useText(settingsText);
  const formats = useFormats();
  const name = dotted(session.name, device) || t('otherDevice');
  const signOut = async (): Promise<void> => {
    const question = {
      title: t('signOutDeviceQuestion', { device: name }),
      body: t('signOutDeviceBody'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('signOut'), destructive: true }))) return;
    await signOutDevice(id);
    toast(t('deviceSignedOut'));
  };
  return (
    <Row
      icon={/Windows|Mac|Linux/.test(device) ? 'desktop' : 'mobile-screen'}
      title={name}
      caption={t('deviceTimes', {
        since: formats.date(createdAt),
        used: formats.dayAndTime(refreshedAt),
      })}
      marks={current && <Pill bare icon="circle-check" label={t('thisDevice')} />}
      trailing={
        !current && (
          <IconButton
            icon="right-from-bracket"
            label={t('signOutDevice', { device: name })}
            onPress={signOut}
          />
        )
      }
    />
  );
}

export default function DevicesScreen(): ReactElement {
  const t = useText(settingsText);
  const devices = useDevices();
  return (
    <Screen title={t('devices')}>
      <Naming />
      <Loaded query={devices}>
        {(items) => (
          <Rows>
            {items.map((device) => (
              <DeviceRow key={device.id} {...device} />
            ))}
          </Rows>
        )}
      </Loaded>
      <ShowMore query={devices} />
    </Screen>
  );
}
