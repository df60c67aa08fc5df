import { errors } from '@rare/core/contract/errors';
import { text } from '@rare/core/contract/fields';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as z from 'zod';
import { FormScreen } from '../../screens/frames/FormScreen';
import { TextField } from '../../screens/common/forms/TextField';
import { press, show, signIn, type } from '../../testing/app';
import { useForm } from './use-form';

function NameForm({ onSubmit }) {
  const schema = z.object({ name: text(5) });
  const form = useForm({ schema, initialValues: { name: '' }, onSubmit, draft: 'name' });
  return (
    <FormScreen title="Form" form={form}>
      <TextField label="Name" {...form.field('name')} />
    </FormScreen>
  );
}

test('an issue is worded beside its field and nothing is sent', async () => {
  const onSubmit = jest.fn();
  show(<NameForm onSubmit={onSubmit} />);
  await type('Name', 'abcdef');
  await press('Save');
  await screen.findByText('Use at most 5 characters');
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a double tap submits once, and a failure keeps what was typed', async () => {
  const onSubmit = jest.fn().mockRejectedValue(errors.unreachable());
  show(<NameForm onSubmit={onSubmit} />);
  await type('Name', ' abc ');
  const save = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(save);
  fireEvent.press(save);
  await screen.findByText(/cannot be reached/);
  expect(onSubmit.mock.calls).toEqual([[{ name: 'abc' }, { name: ' abc ' }]]);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(' abc ');
});

test('case 22: a draft comes back for its account only, until it is sent', async () => {
  const onSubmit = jest.fn().mockResolvedValue({});
  const reopenAs = async (account) => {
    screen.unmount();
    await signIn(account);
    show(<NameForm onSubmit={onSubmit} />);
    return screen.getByLabelText('Name');
  };
  const { id } = await signIn();
  show(<NameForm onSubmit={onSubmit} />);
  await type('Name', 'abc');
  expect(await reopenAs({})).toHaveDisplayValue('');
  expect(await reopenAs({ id })).toHaveDisplayValue('abc');
  await press('Save');
  await waitFor(() => expect(screen.queryByText('Start over')).toBeNull());
  expect(await reopenAs({ id })).toHaveDisplayValue('');
});

test('an edit that was taken back leaves no draft', async () => {
  await signIn();
  show(<NameForm />);
  await type('Name', '50 mg');
  await type('Name', '');
  screen.unmount();
  show(<NameForm />);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});
