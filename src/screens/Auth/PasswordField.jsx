import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '#components/atoms/IconButton';
import { TextField } from '#components/molecules/TextField';

export const PasswordField = (props) => {
  const { t } = useTranslation('auth');
  const [isShown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={isShown ? 'hidden' : 'visible'}
      label={t(isShown ? 'hide' : 'show')}
      onPress={() => setShown(!isShown)}
    />
  );
  return (
    <TextField
      name="password"
      label={t('password')}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      enterKeyHint="go"
      button={toggle}
      {...props}
    />
  );
};
