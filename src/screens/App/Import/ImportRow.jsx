import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Pill } from '#components/atoms/Pill';
import { Text } from '#components/atoms/Text';
import { ListRow } from '#components/molecules/ListRow';

export const ROW_STATES = {
  wrong: 'failed',
  unmailed: 'pending',
  new: 'open',
  added: 'completed',
  present: 'closed',
};

export const ImportRow = ({ record: { line, values, state, fault } }) => {
  const { t } = useTranslation('import');
  const { client, site, full_name, email, role } = values;
  const facts = client ? [site?.name, site?.address] : [email, !fault && t(`role.${role}`)];
  const cause = fault && [
    fault.field && t(`column.${fault.field}`),
    t(`errors:field.${fault.key}`, fault),
  ];
  return (
    <Card>
      <ListRow
        label={t('row', { line })}
        title={client?.name || full_name || '–'}
        detail={facts.filter(Boolean).join(' · ')}
        trailing={<Pill state={ROW_STATES[state]} label={t(`state.${state}`)} />}
      >
        {cause && (
          <Text variant="small" color="danger">
            {cause.filter(Boolean).join(': ')}
          </Text>
        )}
      </ListRow>
    </Card>
  );
};
