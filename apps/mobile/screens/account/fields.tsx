import { useState, type ReactElement } from 'react';
import type { FieldProps } from '../../lib/forms/use-form';
import { useText } from '../../lib/i18n/text';
import { accountText } from '../../locales/account';
import { IconButton } from '../common/basics/Button';
import { TextField } from '../common/forms/TextField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField(props: FieldProps<string>): ReactElement {
  const t = useText(accountText);
  return (
    <TextField label={t('email')} inputMode="email" autoComplete="email" {...VERBATIM} {...props} />
  );
}

export function PhoneField(props: FieldProps<string>): ReactElement {
  const t = useText(accountText);
  return (
    <TextField
      optional
      label={t('phone')}
      hint={t('contactHint')}
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}

export function NicknameField(
  props: FieldProps<string> & { onSubmitEditing?(): void },
): ReactElement {
  const t = useText(accountText);
  return <TextField label={t('nickname')} hint={t('nicknameHint')} {...VERBATIM} {...props} />;
}

interface PasswordProps extends FieldProps<string> {
  label: string;
  /** A password that is being chosen, not recalled. */
  fresh?: boolean;
  onSubmitEditing?(): void;
}

export function PasswordField({ fresh, ...props }: PasswordProps): ReactElement {
  const t = useText(accountText);
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoComplete={fresh ? 'new-password' : 'current-password'}
      hint={fresh ? t('passwordHint') : undefined}
      trailing={
        <IconButton
          bare
          icon={shown ? 'eye-slash' : 'eye'}
          label={t(shown ? 'hidePassword' : 'showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...VERBATIM}
      {...props}
    />
  );
}
