import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { useFormat } from '#hooks/app/useFormat';
import { useNames, usePlace } from '#hooks/directory/useDirectory';
import { FileIcon, FilePills } from './FileMarks.jsx';

export const FileCard = ({ record: file }) => {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  const format = useFormat();
  const nameOf = useNames();
  const whose = usePlace(file).name ?? (file.person_id && nameOf(file.person_id));
  const facts = [t(`category.${file.category}`), format.size(file.size_bytes), whose];
  return (
    <Card padded onPress={() => navigation.navigate('File', { id: file.id })}>
      <Row top gap="md">
        <FileIcon file={file} />
        <Stack grow gap="xs">
          <Stack>
            <Text strong numberOfLines={2}>
              {file.name}
            </Text>
            <Text variant="small" color="quiet" numberOfLines={2}>
              {facts.filter(Boolean).join(' · ')}
            </Text>
          </Stack>
          <Row wrap gap="xs">
            <FilePills file={file} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
};
