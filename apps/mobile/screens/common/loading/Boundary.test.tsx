import { screen } from '@testing-library/react-native';
import { press, show } from '../../../testing/app';
import { Boundary } from './Boundary';
import { Text } from '../basics/Text';

test('a part that crashes leaves the rest, and can be tried again', async () => {
  // React logs what a boundary catches.
  const logged = jest.spyOn(console, 'error').mockImplementation();
  let broken = true;
  function Part() {
    if (broken) throw new Error('broken');
    return <Text>The part</Text>;
  }
  show(
    <>
      <Text>The rest</Text>
      <Boundary>
        <Part />
      </Boundary>
    </>,
  );
  logged.mockRestore();
  expect(screen.getByText('The rest')).toBeOnTheScreen();
  expect(screen.getByText('This part could not be shown')).toBeOnTheScreen();
  broken = false;
  await press('Retry');
  expect(screen.getByText('The part')).toBeOnTheScreen();
});
