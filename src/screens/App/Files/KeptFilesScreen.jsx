import { useTranslation } from 'react-i18next';
import { RecordList } from '#components/organisms/RecordList';
import { useKnown } from '#hooks/data/useRecord';
import { useKeptFiles } from '#hooks/files/useFileBytes';
import { Screen } from '#screens/App/Shared/Screen';
import { FileCard } from './FileCard.jsx';

const LatestOf = ({ record }) => (
  <FileCard record={{ ...record, ...useKnown('files', record.id) }} />
);

export const KeptFilesScreen = () => {
  const { t } = useTranslation('files');
  const kept = useKeptFiles();
  return (
    <Screen title={t('onThisPhone')} subtitle={t('spaceUsed', kept)}>
      <RecordList
        list={kept}
        Item={LatestOf}
        empty={{ icon: 'download', title: t('noneKept.title'), body: t('noneKept.body') }}
      />
    </Screen>
  );
};
