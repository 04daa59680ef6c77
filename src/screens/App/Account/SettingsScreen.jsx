import { useTranslation } from 'react-i18next';
import { Text } from '#components/atoms/Text';
import { ChipChoices } from '#components/molecules/ChipRow';
import { optionsOf } from '#components/molecules/ChoiceField';
import { Page } from '#components/molecules/Page';
import { Section } from '#components/molecules/Section';
import { SwitchRow } from '#components/molecules/SwitchRow';
import { useApp } from '#context/AppContext';
import { LANGUAGES } from '#domain/kinds/profiles';
import { usePreferences, useProfileActions, useUser } from '#hooks/account/useAccount';
import { useAttempt } from '#hooks/app/useFeedback';
import { NotificationSettings } from '#screens/App/Notifications/NotificationSettings';
import { Screen } from '#screens/App/Shared/Screen';
import { PrivacyAndSignOut } from './PrivacyAndSignOut.jsx';

const Choice = ({ label, ...choices }) => (
  <Section title={label}>
    <ChipChoices wrap label={label} {...choices} />
  </Section>
);

export const SettingsScreen = () => {
  const { t, i18n } = useTranslation('account');
  const { lock, services } = useApp();
  const [{ theme, lockedFor }, setPreferences] = usePreferences();
  const user = useUser();
  const attempt = useAttempt();
  const { update } = useProfileActions();

  return (
    <Screen title={t('settings')}>
      <Page>
        <NotificationSettings />
        <Choice
          label={t('language')}
          options={optionsOf(LANGUAGES, (code) => t(`languages.${code}`))}
          value={i18n.language}
          onChange={(language) => attempt(() => update({ language }))}
        />
        <Choice
          label={t('theme')}
          options={optionsOf(['system', 'light', 'dark'], (name) => t(`themes.${name}`))}
          value={theme}
          onChange={(chosen) => setPreferences({ theme: chosen })}
        />
        <PrivacyAndSignOut>
          <SwitchRow
            icon="fingerprint"
            title={t('lock')}
            detail={t('lockHint')}
            value={lockedFor.includes(user.id)}
            onChange={(on) => attempt(() => lock.setOn(on, t('auth:lock.prompt')))}
          />
        </PrivacyAndSignOut>
        <Text centered variant="small" color="quiet">{`Brightshift ${services.version}`}</Text>
      </Page>
    </Screen>
  );
};
