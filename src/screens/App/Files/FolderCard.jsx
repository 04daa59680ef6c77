import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Medallion } from '#components/atoms/Medallion';
import { ListRow } from '#components/molecules/ListRow';
import { useKnown, useRecord } from '#hooks/data/useRecord';
import { usePerson } from '#hooks/directory/useDirectory';

export const useFolderName = (kind, ownerId) => {
  const { t } = useTranslation('files');
  const client = useKnown('clients', kind === 'client' && ownerId);
  const { record: rfp } = useRecord('rfps', kind === 'rfp' && ownerId);
  const person = usePerson(kind === 'person' && ownerId);
  return (
    client?.name ?? rfp?.title ?? person?.full_name ?? t(kind === 'company' ? 'company' : 'title')
  );
};

export const FolderCard = ({ record: { kind, owner_id, count, isCounting, category } }) => {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        leading={<Medallion icon="folder" tone="amber" />}
        title={useFolderName(kind, owner_id)}
        detail={isCounting ? t('counting') : t('count', { count })}
        onPress={() =>
          navigation.navigate('FoundFiles', {
            folder: kind,
            owner: owner_id ?? undefined,
            category,
          })
        }
      />
    </Card>
  );
};
