import { useTranslation } from 'react-i18next';
import { Medallion } from '#components/atoms/Medallion';
import { Text } from '#components/atoms/Text';
import { ListRow } from '#components/molecules/ListRow';
import { Page } from '#components/molecules/Page';
import { RowGroup } from '#components/molecules/Section';
import { useApp } from '#context/AppContext';
import { Screen } from '#screens/App/Shared/Screen';

const TOPICS = {
  details: 'person',
  work: 'order',
  time: 'clock',
  location: 'site',
  phone: 'device',
  crashes: 'warning',
  deletion: 'remove',
};

export const PrivacyScreen = () => {
  const { t } = useTranslation('account');
  const { company } = useApp().services;
  return (
    <Screen title={t('collected.title')}>
      <Page>
        <Text>{t('collected.intro', { company: company.name })}</Text>
        <RowGroup>
          {Object.entries(TOPICS).map(([topic, icon]) => (
            <ListRow
              key={topic}
              leading={<Medallion icon={icon} />}
              title={t(`collected.${topic}.title`)}
              detail={t(`collected.${topic}.body`)}
            />
          ))}
        </RowGroup>
      </Page>
    </Screen>
  );
};
