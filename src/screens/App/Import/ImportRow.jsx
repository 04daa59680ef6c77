import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Card } from '#components/atoms/Card';
import { Row, Stack } from '#components/atoms/Layout';
import { Pill } from '#components/atoms/Pill';
import { Text } from '#components/atoms/Text';
import { joined } from '#domain/imports/cells';
import { describeSite } from '#domain/imports/clients/rows';
import { ImportContext } from './ImportContext.jsx';

// In the order shown: what needs attention comes first.
export const ROW_STATES = {
  wrong: 'failed',
  twin: 'pending',
  unmailed: 'pending',
  new: 'open',
  added: 'completed',
  skipped: 'closed',
  present: 'closed',
};

// The fields whose column goes by another name.
const MEANING_BY_FIELD = {
  'client.name': 'client',
  'client.contact_name': 'contact',
  'site.name': 'site',
  'site.address': 'street',
  full_name: 'name',
  payroll_id: 'payrollId',
};

const Fault = ({ fault }) => {
  const { t } = useTranslation('import');
  const { field, key } = fault;
  const column = field && t(`meaning.${MEANING_BY_FIELD[field] ?? field.split('.').at(-1)}`);
  return (
    <Text variant="small" color="danger">
      {joined(': ', column, t([`fault.${key}`, `errors:field.${key}`, 'errors:invalid'], fault))}
    </Text>
  );
};

const TwinAnswers = ({ row }) => {
  const { t } = useTranslation('import');
  const { answerTwins, isBusy } = use(ImportContext);
  return (
    <Row wrap>
      {Object.entries({ same: 'present', different: 'new' }).map(([answer, state]) => (
        <Button
          key={answer}
          grow
          kind="outline"
          label={t(`twin.${answer}`)}
          disabled={isBusy}
          onPress={() => answerTwins([row], state)}
        />
      ))}
    </Row>
  );
};

const factsOf = ({ values, fault }, t) => {
  const { client, site, email, username, role, position, phone, payroll_id } = values;
  if (client) {
    const others = client.contacts.map(({ name }) => name);
    return [
      [site && describeSite(site)],
      [client.contact_name, client.phone, client.email, ...others],
    ];
  }
  const labelled = (meaning, value) => value && `${t(`meaning.${meaning}`)}: ${value}`;
  return [
    [email || labelled('username', username), !fault && role && t(`role.${role}`, role)],
    [position, phone, labelled('payrollId', payroll_id)],
  ];
};

export const ImportRow = ({ record: row }) => {
  const { t } = useTranslation('import');
  const { line, values, state, fault, notes } = row;
  const title = values.client?.name || values.full_name;
  const facts = joined('\n', ...factsOf(row, t).map((parts) => joined(' · ', ...parts)));
  return (
    <Card padded>
      <Stack gap="xs">
        <Row>
          <Stack grow>
            <Text variant="caption" color="quiet">
              {t('row', { line })}
            </Text>
          </Stack>
          <Pill state={ROW_STATES[state]} label={t(`state.${state}`)} />
        </Row>
        {Boolean(title) && <Text strong>{title}</Text>}
        {Boolean(facts) && state !== 'skipped' && (
          <Text variant="small" color="quiet">
            {facts}
          </Text>
        )}
        {fault && <Fault fault={fault} />}
        {notes.length > 0 && (
          <Text variant="small" color={state === 'skipped' ? 'quiet' : 'amber'}>
            {notes.map((note) => t(`note.${note.key}`, note)).join('\n')}
          </Text>
        )}
      </Stack>
      {state === 'twin' && <TwinAnswers row={row} />}
    </Card>
  );
};
