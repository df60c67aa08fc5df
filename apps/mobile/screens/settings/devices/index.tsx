import type { Device } from '@rare/core/contract/settings';
import type { ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { signOutDevice, useDevices } from '../../../lib/queries/settings';
import { settingsText } from '../../../locales/settings';
import { IconButton } from '../../common/basics/Button';
import { Pill } from '../../common/basics/Card';
import { ShowMore } from '../../frames/ListScreen';
import { Row, Rows } from '../../common/basics/Row';
import { Screen } from '../../frames/Screen';
import { Loaded } from '../../common/loading/states';

function DeviceRow({ id, device, current, createdAt, refreshedAt }: Device): ReactElement {
  const t = useText(settingsText);
  const formats = useFormats();
  const name = device || t('otherDevice');
  const signOut = (): Promise<void> => signOutDevice(id).then(() => toast(t('deviceSignedOut')));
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
