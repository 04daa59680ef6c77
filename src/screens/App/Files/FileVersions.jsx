import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Callout } from '#components/molecules/Callout';
import { ListRow } from '#components/molecules/ListRow';
import { Section } from '#components/molecules/Section';
import { useFormat } from '#hooks/app/useFormat';
import { useRecord } from '#hooks/data/useRecord';

const MOST_VERSIONS = 20;

const VersionsFrom = ({ version, depth = 1 }) => {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  const format = useFormat();
  const { record: earlier } = useRecord('files', depth < MOST_VERSIONS && version.replaces_id);
  const { id, name, created_at, expires_on } = version;
  return (
    <>
      <Card>
        <ListRow
          icon="history"
          label={t('uploadedOn', { day: format.date(created_at) })}
          title={name}
          detail={expires_on && t('expiryWas', { day: format.calendarDate(expires_on) })}
          onPress={() => navigation.navigate('File', { id })}
        />
      </Card>
      {earlier && <VersionsFrom version={earlier} depth={depth + 1} />}
    </>
  );
};

export const EarlierVersions = ({ file }) => {
  const { t } = useTranslation('files');
  const { record: earlier } = useRecord('files', file.replaces_id);
  return (
    earlier && (
      <Section title={t('earlierVersions')}>
        <VersionsFrom version={earlier} />
      </Section>
    )
  );
};

export const NewerVersion = ({ file }) => {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  const { record: newer } = useRecord('files', file.successor_id);
  if (!file.successor_id) return null;
  const open = {
    label: t('openNewer'),
    onPress: () => navigation.navigate('File', { id: file.successor_id }, { pop: true }),
  };
  return (
    <Callout
      tone="amber"
      icon="history"
      body={t(file.superseded ? 'replaced' : 'renewalUploading')}
      actions={[newer && open]}
    />
  );
};
