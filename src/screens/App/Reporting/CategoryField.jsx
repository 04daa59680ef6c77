import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { Icon } from '#components/atoms/Icon';
import { Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { Touchable } from '#components/atoms/Touchable';
import { FieldFrame } from '#components/molecules/FieldFrame';
import { CATEGORIES, PROBLEMS } from '#domain/reporting/categories';
import { useWording } from '#hooks/scope/useScope';
import { TileGrid } from '#screens/App/Jobs/Tiles';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './CategoryField.styles.js';

const PICTURES = {
  dispenser: 'soap',
  leak: 'leak',
  drain: 'toilet',
  light: 'bulb',
  access: 'key',
  damage: 'crack',
  equipment: 'tools',
  pests: 'bug',
  other: 'more',
};

export const CategoryField = () => {
  const { t } = useTranslation('reporting');
  const { styles, theme } = useStyles(stylesFor);
  const wording = useWording();
  const [{ value }, meta, { setValue }] = useField('category');

  const tileOf = (category) => {
    const isChosen = category === value;
    return (
      <Touchable
        key={category}
        role="radio"
        aria-checked={isChosen}
        onPress={() => setValue(category)}
        style={[styles.tile, isChosen && styles.chosen]}
      >
        <Icon
          name={PICTURES[category]}
          size={30}
          color={theme.colors[isChosen ? 'onPrimary' : 'primary']}
        />
        <Text strong centered variant="caption" color={isChosen ? 'onPrimary' : 'text'}>
          {wording(CATEGORIES[category], 'title')}
        </Text>
      </Touchable>
    );
  };
  return (
    <FieldFrame label={t('whatIsWrong')} meta={meta}>
      <Stack role="radiogroup" aria-label={t('whatIsWrong')}>
        <TileGrid>{PROBLEMS.map(tileOf)}</TileGrid>
      </Stack>
    </FieldFrame>
  );
};
