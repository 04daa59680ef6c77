import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '#components/atoms/Icon';
import { IconButton } from '#components/atoms/IconButton';
import { Input } from '#components/atoms/Input';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { Touchable } from '#components/atoms/Touchable';
import { LINE_NOTE_LENGTH, RATINGS } from '#domain/inspections/sheet';
import { without } from '#domain/shared/values';
import { useWording } from '#hooks/scope/useScope';
import { DraftPhoto } from '#screens/App/Jobs/DraftPhoto';
import { TileGrid } from '#screens/App/Jobs/Tiles';
import { toneOf } from '#themes/tones';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Area.styles.js';
import { RATING_ICONS } from './Score.jsx';

const RatingButton = ({ rating, isChosen, onPress }) => {
  const { t } = useTranslation('inspections');
  const { styles, theme } = useStyles(stylesFor);
  const { tint, solid, text } = theme.tones[toneOf(rating)];
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.rating, isChosen && { backgroundColor: tint, borderColor: solid }]}
    >
      <Icon name={RATING_ICONS[rating]} size={13} color={isChosen ? text : undefined} />
      <Text strong={isChosen} variant="small" color={isChosen ? toneOf(rating) : 'text'}>
        {t(`rating.${rating}`)}
      </Text>
    </Touchable>
  );
};

/** Rates one line. A failure asks for a note and photos, and any other line can be given them. */
export const LineFields = ({ line, photos, onChange, onAddPhoto }) => {
  const { t } = useTranslation('inspections');
  const text = useWording()(line);
  const [wasAsked, setAsked] = useState(false);
  const hasRemarks =
    wasAsked || line.rating === 'fail' || line.note !== null || line.photo_ids.length > 0;

  return (
    <>
      <Row>
        <Stack grow>
          <Text>{text}</Text>
        </Stack>
        <IconButton
          icon="camera"
          label={t('addRemark', { line: text })}
          disabled={hasRemarks}
          onPress={() => setAsked(true)}
        />
      </Row>
      <Row wrap gap="xs" role="radiogroup" aria-label={text}>
        {RATINGS.map((rating) => (
          <RatingButton
            key={rating}
            rating={rating}
            isChosen={line.rating === rating}
            onPress={() => onChange({ rating: line.rating === rating ? null : rating })}
          />
        ))}
      </Row>
      {hasRemarks && (
        <>
          <Input
            lines={2}
            label={t('noteOn', { line: text })}
            placeholder={t('noteHint')}
            maxLength={LINE_NOTE_LENGTH}
            value={line.note ?? ''}
            onChangeText={(note) => onChange({ note })}
          />
          <TileGrid group={text} onAdd={onAddPhoto}>
            {photos
              .filter(({ id }) => line.photo_ids.includes(id))
              .map((photo) => (
                <DraftPhoto
                  key={photo.id}
                  photo={photo}
                  onRemove={() => onChange({ photo_ids: without(line.photo_ids, [photo.id]) })}
                />
              ))}
          </TileGrid>
        </>
      )}
    </>
  );
};
