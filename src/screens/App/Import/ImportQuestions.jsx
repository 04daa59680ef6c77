import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '#components/molecules/Callout';
import { PickerSheet } from '#components/organisms/PickerSheet';
import { useSheet } from '#context/SheetContext';
import { clients } from '#domain/kinds/clients';
import { usePrompt } from '#hooks/app/usePrompt';
import { useClients } from '#hooks/directory/useDirectory';
import { columnNameOf } from './ImportColumns.jsx';
import { ImportContext } from './ImportContext.jsx';

const NAME_SCHEMA = clients.schema.pick(['name']);

export const OwnerQuestion = () => {
  const { t } = useTranslation('import');
  const ask = useSheet();
  const { chooseOwner } = use(ImportContext);
  const known = useClients().records.filter(({ archived }) => !archived);
  const title = t('owner.title');

  const pickClient = async () => {
    const options = known.map(({ id, name }) => ({ value: id, label: name }));
    const picked = await ask(PickerSheet, { title, options });
    if (picked) chooseOwner(known.find(({ id }) => id === picked.value));
  };
  const nameClient = usePrompt('owner', {
    title,
    label: t('owner.name'),
    yes: t('owner.use'),
    schema: NAME_SCHEMA,
    onSubmit: chooseOwner,
  });

  return (
    <Callout
      tone="amber"
      icon="client"
      title={title}
      body={t('owner.body')}
      actions={[
        known.length > 0 && { label: t('owner.existing'), onPress: pickClient },
        { label: t('owner.new'), onPress: nameClient },
        { label: t('owner.each'), onPress: () => chooseOwner({ name: null }) },
      ]}
    />
  );
};

export const AddressQuestion = ({ column }) => {
  const { t } = useTranslation('import');
  const { preview, chooseMeaning } = use(ImportContext);
  const { table, meanings } = preview;
  const street = table.columns[meanings.indexOf('street')];
  const answer = (words, meaning) => ({
    label: t(`address.${words}`),
    onPress: () => chooseMeaning(column, meaning),
  });
  const unchanged = answer(meanings[column] ? 'keep' : 'drop', meanings[column]);
  return (
    <Callout
      tone="amber"
      icon="site"
      title={t('address.title', { name: columnNameOf(table.columns[column], t) })}
      body={street ? t('address.other', { name: columnNameOf(street, t) }) : t('address.unused')}
      actions={
        street
          ? [unchanged, answer('instead', 'street'), answer('spare', 'spareAddress')]
          : [answer('use', 'street'), unchanged]
      }
    />
  );
};

export const TwinsQuestion = ({ rows }) => {
  const { t } = useTranslation('import');
  const { answerTwins } = use(ImportContext);
  return (
    <Callout
      tone="amber"
      title={t('twin.title', { count: rows.length })}
      body={t('twin.body')}
      actions={[
        { label: t('twin.allSame'), onPress: () => answerTwins(rows, 'present') },
        { label: t('twin.allDifferent'), onPress: () => answerTwins(rows, 'new') },
      ]}
    />
  );
};
