import { errors } from '@rare/core/contract/errors';
import { text } from '@rare/core/contract/fields';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as z from 'zod';
import { create } from 'zustand';
import { FormScreen } from '../../screens/frames/FormScreen';
import { TextField } from '../../screens/common/forms/TextField';
import { press, show, signIn, type } from '../../testing/app';
import { writeStored } from '../storage/stored';
import { draftKeyOf } from './drafts';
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
  expect(onSubmit.mock.calls).toEqual([[{ name: 'abc' }, { name: ' abc ' }, expect.anything()]]);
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

test('a new thing keeps its id across tries and restarts, until the id proves to be taken', async () => {
  const onSubmit = jest.fn().mockRejectedValue(errors.unreachable());
  await signIn();
  show(<NameForm onSubmit={onSubmit} />);
  await type('Name', 'one');
  await press('Save');
  await screen.findByText(/cannot be reached/);
  screen.unmount();
  show(<NameForm onSubmit={onSubmit} />);
  onSubmit.mockRejectedValueOnce(errors.id_taken()).mockResolvedValue({});
  await type('Name', 'two');
  await press('Save');
  await screen.findByText(/earlier try did arrive/);
  await press('Save');
  await waitFor(() => expect(onSubmit).toHaveBeenCalledTimes(3));
  const [first, second, third] = onSubmit.mock.calls.map(([, , { id }]) => id);
  expect(second).toBe(first);
  expect(third).not.toBe(first);
});

describe('a form on something stored', () => {
  const useCard = create(() => ({}));
  const changeElsewhere = (change) => act(() => useCard.setState(change));
  const onSubmit = jest.fn();

  function CardForm({ refetch }) {
    const form = useForm({
      schema: z.object({ allergy: text(20), phone: text(20) }),
      stored: useCard(),
      version: 1,
      refetch,
      onSubmit,
      draft: 'card',
      describe: { allergy: 'Allergies' },
    });
    return (
      <FormScreen title="Form" form={form}>
        <TextField label="Allergy" {...form.field('allergy')} />
        <TextField label="Phone" {...form.field('phone')} />
      </FormScreen>
    );
  }
  const saved = async () => {
    await press('Save');
    await waitFor(() => expect(onSubmit).toHaveBeenCalled());
    return onSubmit.mock.lastCall[2].changed;
  };

  beforeEach(async () => {
    onSubmit.mockReset();
    useCard.setState({ allergy: 'None', phone: '1' });
    await signIn();
  });

  test('untouched fields follow, in the open form and in its draft, and are not handed over', async () => {
    show(<CardForm />);
    await type('Phone', '2 ');
    changeElsewhere({ allergy: 'Nuts' });
    expect(screen.getByLabelText('Allergy')).toHaveDisplayValue('Nuts');
    screen.unmount();
    changeElsewhere({ allergy: 'Latex' });
    show(<CardForm />);
    expect(screen.getByLabelText('Allergy')).toHaveDisplayValue('Latex');
    expect(await saved()).toEqual({ phone: '2' });
    screen.unmount();
    show(<CardForm />);
    expect(screen.queryByText('Start over')).toBeNull();
  });

  test('a field changed on both sides is shown side by side, and waits for a choice', async () => {
    show(<CardForm />);
    await type('Allergy', 'Eggs');
    changeElsewhere({ allergy: 'Nuts' });
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    await press('See theirs');
    for (const shown of ['Allergies', 'Nuts', 'Eggs']) screen.getByText(shown);
    await press('Close');
    await press('Keep mine');
    expect(await saved()).toEqual({ allergy: 'Eggs' });
  });

  test('a refused save is merged with the newer copy and sent again', async () => {
    onSubmit.mockRejectedValueOnce(errors.edit_conflict());
    show(
      <CardForm refetch={async () => ({ stored: { allergy: 'Nuts', phone: '1' }, version: 7 })} />,
    );
    await type('Phone', '2');
    await press('Save');
    await waitFor(() => expect(onSubmit).toHaveBeenCalledTimes(2));
    const [input, , { version }] = onSubmit.mock.lastCall;
    expect([input, version]).toEqual([{ allergy: 'Nuts', phone: '2' }, 7]);
  });

  test('a draft of format 1 opens, and undoes nothing unasked', async () => {
    writeStored(draftKeyOf('card'), { allergy: 'Eggs', phone: '1' });
    show(<CardForm />);
    expect(screen.getByLabelText('Allergy')).toHaveDisplayValue('Eggs');
    await press('Use theirs');
    expect(await saved()).toEqual({});
  });
});
