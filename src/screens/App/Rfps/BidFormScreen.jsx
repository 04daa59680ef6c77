import { useTranslation } from 'react-i18next';
import { array } from 'yup';
import { IconButton } from '#components/atoms/IconButton';
import { Stack } from '#components/atoms/Layout';
import { AmountField } from '#components/molecules/AmountField';
import { CalendarDateField } from '#components/molecules/CalendarDateField';
import { ChoiceField } from '#components/molecules/ChoiceField';
import { FieldFrame } from '#components/molecules/FieldFrame';
import { TextField } from '#components/molecules/TextField';
import { BID_STATUSES, bids, canDeleteBid } from '#domain/kinds/rfps';
import { useUser } from '#hooks/account/useAccount';
import { useFiles } from '#hooks/files/useFiles';
import { useAttachments } from '#hooks/media/useAttachments';
import { useBidActions } from '#hooks/rfps/useRfps';
import { FileCard } from '#screens/App/Files/FileCard';
import { FileSources, PickedFile } from '#screens/App/Files/FileSources';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { FormGate } from '#screens/App/Shared/RecordGate';

const schema = bids.schema.shape({ attachments: array().default([]) });

const AttachedFiles = ({ bid }) =>
  useFiles({ bid: bid.id }).records.map((file) => <FileCard key={file.id} record={file} />);

const AttachmentsField = ({ bid }) => {
  const { t } = useTranslation('rfps');
  const { files, add, remove } = useAttachments('attachments');
  return (
    <FieldFrame optional label={t('attachments')}>
      <Stack gap="sm">
        {bid && <AttachedFiles bid={bid} />}
        {files.map((file) => (
          <PickedFile
            key={file.media}
            file={file}
            aside={<IconButton icon="close" label={t('remove')} onPress={() => remove(file)} />}
          />
        ))}
        <FileSources onPick={add} />
      </Stack>
    </FieldFrame>
  );
};

const BidForm = ({ rfp, bid, isFromNotice }) => {
  const { t } = useTranslation('rfps');
  const user = useUser();
  const { save, remove } = useBidActions();
  const removal = {
    label: t('bidRemoval.yes'),
    question: 'rfps:bidRemoval',
    run: () => remove(rfp, bid),
  };
  return (
    <FormScreen
      title={t(bid ? 'editBid' : 'addBid')}
      subtitle={rfp.title}
      schema={schema}
      values={bid}
      onSave={(values) => save(rfp, bid, values)}
      removal={bid && canDeleteBid(user, bid, { parent: rfp }) && removal}
    >
      <AmountField name="amount" label={t('amount')} />
      <ChoiceField
        name="status"
        label={t('statusField')}
        values={BID_STATUSES}
        labelOf={(status) => t(`status.${status}`)}
      />
      <CalendarDateField name="submitted_on" label={t('submittedDate')} />
      <TextField optional name="notes" label={t('notes')} lines={3} />
      {!isFromNotice && <AttachmentsField bid={bid} />}
    </FormScreen>
  );
};

export const BidFormScreen = ({ route: { params } }) => (
  <FormGate collection="rfps" id={params.rfpId}>
    {(rfp) => (
      <FormGate collection={`${rfp.path}/bids`} id={params.id}>
        {(bid) => <BidForm rfp={rfp} bid={bid} isFromNotice={Boolean(params.notice)} />}
      </FormGate>
    )}
  </FormGate>
);
