import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { show } from '../../../testing/app';
import { Viewer } from '../../attachments/Viewer';
import { Sheet } from './Sheet';

const photos = [{ id: 'rash', width: 4, height: 3 }];

test.each([
  ['a sheet', <Sheet key="sheet" title="Dose" onClose={jest.fn()} />],
  [
    'the photo viewer',
    <Viewer key="viewer" photos={photos} first={0} Shown={() => null} onClose={jest.fn()} />,
  ],
])('%s turns with an iPhone', (_, modal) => {
  show(modal);
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toEqual(
    expect.arrayContaining(['portrait', 'landscape']),
  );
});
