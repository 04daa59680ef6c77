import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { array } from 'yup';
import { Pill } from '#components/atoms/Pill';
import { ChoiceField } from '#components/molecules/ChoiceField';
import { FieldFrame } from '#components/molecules/FieldFrame';
import { MomentField } from '#components/molecules/MomentField';
import { PickerField } from '#components/molecules/PickerField';
import { TextField } from '#components/molecules/TextField';
import { TICKET_PRIORITIES, tickets } from '#domain/kinds/tickets';
import { isManager } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useAttachments } from '#hooks/media/useAttachments';
import { useLocalSource } from '#hooks/media/useMedia';
import { useTicketActions } from '#hooks/tickets/useTickets';
import { PlaceFields } from '#screens/App/Jobs/PlaceFields';
import { PictureTile, TileGrid } from '#screens/App/Jobs/Tiles';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { usePeopleOptions } from '#screens/App/Shared/options';
import { FormGate } from '#screens/App/Shared/RecordGate';

const schema = tickets.schema.shape({ photos: array().default([]) });

const DraftPhoto = ({ photo, onRemove }) => {
  const { t } = useTranslation('thread');
  return (
    <PictureTile
      source={useLocalSource(photo.media)}
      label={t('removePhoto.yes')}
      onPress={onRemove}
    >
      <Pill icon="close" label={t('remove')} />
    </PictureTile>
  );
};

const PhotosField = () => {
  const { t } = useTranslation('thread');
  const { files, add, remove } = useAttachments('photos');
  return (
    <FieldFrame optional label={t('photos')}>
      <TileGrid group={t('photos')} onAdd={add}>
        {files.map((photo) => (
          <DraftPhoto key={photo.media} photo={photo} onRemove={() => remove(photo)} />
        ))}
      </TileGrid>
    </FieldFrame>
  );
};

const AssigneeField = ({ isNew }) => {
  const { t } = useTranslation('tickets');
  const [{ value }] = useField('assignee_id');
  const people = usePeopleOptions();
  // A refused draft may name an assignee whom its author, since demoted, has to be able to clear.
  const isShown = isManager(useUser()) || (isNew && value !== null);
  return (
    isShown && (
      <PickerField
        optional
        name="assignee_id"
        icon="person"
        label={t('assignee')}
        options={people}
      />
    )
  );
};

export const TicketFormScreen = ({ route: { params = {} } }) => {
  const { t } = useTranslation('tickets');
  const { create, edit } = useTicketActions();
  return (
    <FormGate collection="tickets" id={params.id}>
      {(ticket) => (
        <FormScreen
          title={t(ticket ? 'edit' : 'new')}
          schema={schema}
          values={ticket ?? { client_id: params.client, site_id: params.site }}
          onSave={(values) => (ticket ? edit(ticket, values) : create(values))}
          opens={!ticket && 'Ticket'}
        >
          <TextField name="title" label={t('titleField')} placeholder={t('titleHint')} />
          <TextField optional name="description" label={t('description')} lines={3} />
          <PlaceFields />
          <ChoiceField
            name="priority"
            label={t('priority')}
            values={TICKET_PRIORITIES}
            labelOf={(value) => t(`priorities.${value}`)}
          />
          <AssigneeField isNew={!ticket} />
          <MomentField optional name="due_at" label={t('dueDate')} />
          {!ticket && !params.notice && <PhotosField />}
        </FormScreen>
      )}
    </FormGate>
  );
};
