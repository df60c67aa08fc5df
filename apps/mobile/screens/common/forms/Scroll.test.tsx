import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import * as z from 'zod';
import { useForm } from '../../../lib/forms/use-form';
import { press, show, type } from '../../../testing/app';
import { FormScreen } from '../../frames/FormScreen';
import { TextField } from './TextField';

const schema = z.object({ name: z.string().min(1), dose: z.string().min(1) });

function Form() {
  const form = useForm({ schema, initialValues: { name: '', dose: '' }, onSubmit: jest.fn() });
  return (
    <FormScreen title="Form" form={form}>
      <TextField label="Name" {...form.field('name')} />
      <TextField label="Dose" {...form.field('dose')} />
    </FormScreen>
  );
}

test('each refused submit scrolls to the highest error and moves the screen reader there', async () => {
  const tops = [900, 500, 700];
  const measure = jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_content, done) => done(0, tops.shift()));
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  const focus = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent');
  show(<Form />);

  await press('Save');
  await waitFor(() => expect(scrollTo).toHaveBeenLastCalledWith({ y: 250, animated: false }));
  expect(focus.mock.calls[0][0]).toBe(measure.mock.contexts[1]);

  await type('Name', 'Ramipril');
  await waitFor(() => expect(screen.getAllByRole('alert').length).toBe(2));
  await press('Save');
  await waitFor(() => expect(scrollTo).toHaveBeenLastCalledWith({ y: 450, animated: false }));
  expect(measure).toHaveBeenCalledTimes(3);
});
