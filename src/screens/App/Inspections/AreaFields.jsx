import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Section } from '#components/molecules/Section';
import { withLineChanged, withRestPassed } from '#domain/inspections/sheet';
import { collectionOf, idOf } from '#domain/records/paths';
import { useCollectFiles } from '#hooks/media/useAttachments';
import { AreaCard } from './AreaCard.jsx';
import { LineFields } from './LineFields.jsx';
import { ScoreSummary } from './Score.jsx';

// The line being photographed is in the draft, since Android may end the app meanwhile.
const withPhoto = (values, file) => {
  // Each picked file has a folder to itself, named by a new id.
  const id = idOf(collectionOf(file.media));
  return {
    ...values,
    photos: [...values.photos, { ...file, id }],
    areas: withLineChanged(values.areas, values.photographed_line_id, ({ photo_ids }) => ({
      photo_ids: [...photo_ids, id],
    })),
  };
};

export const AreaFields = () => {
  const { t } = useTranslation('inspections');
  const { values, setValues, setFieldValue } = useFormikContext();
  const collect = useCollectFiles(withPhoto, { several: true });
  const [toggled, setToggled] = useState({});

  const renderLine = (line) => (
    <LineFields
      line={line}
      photos={values.photos}
      onChange={(patch) =>
        setValues((now) => ({ ...now, areas: withLineChanged(now.areas, line.id, () => patch) }))
      }
      onAddPhoto={(source) => {
        setFieldValue('photographed_line_id', line.id);
        return collect(source);
      }}
    />
  );

  const renderArea = (area, index) => {
    const isOpen =
      toggled[index] ?? area.lines.some(({ id }) => id === values.photographed_line_id);
    const unrated = area.lines.filter(({ rating }) => !rating).length;
    const pass = (
      <Button
        kind="outline"
        label={t(unrated === area.lines.length ? 'passAll' : 'passRest')}
        onPress={() => setFieldValue(`areas.${index}`, withRestPassed(area))}
      />
    );
    return (
      <AreaCard
        key={index}
        area={area}
        isOpen={isOpen}
        onToggle={() => setToggled({ ...toggled, [index]: !isOpen })}
        button={unrated > 0 && pass}
        renderLine={renderLine}
      />
    );
  };

  return (
    <>
      <Section title={t('areas')}>{values.areas.map(renderArea)}</Section>
      <ScoreSummary areas={values.areas} />
    </>
  );
};
