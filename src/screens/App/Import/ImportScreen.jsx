import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Card } from '#components/atoms/Card';
import { Row } from '#components/atoms/Layout';
import { Pill } from '#components/atoms/Pill';
import { Progress } from '#components/atoms/Progress';
import { Text } from '#components/atoms/Text';
import { ActionBar } from '#components/molecules/ActionBar';
import { Callout } from '#components/molecules/Callout';
import { RecordList } from '#components/organisms/RecordList';
import { groupBy } from '#domain/shared/values';
import { useAttempt, useBusy, useErrorText } from '#hooks/app/useFeedback';
import { useImport } from '#hooks/imports/useImport';
import { Screen } from '#screens/App/Shared/Screen';
import { ImportRow, ROW_STATES } from './ImportRow.jsx';

const Summary = ({ table, groups }) => {
  const { t } = useTranslation('import');
  return (
    <Card padded>
      <Text strong>{table.name}</Text>
      <Row wrap>
        {groups.map(([state, rows]) => (
          <Pill
            key={state}
            state={ROW_STATES[state]}
            label={`${t(`state.${state}`)}: ${rows.length}`}
          />
        ))}
      </Row>
      {groups[0][0] === 'wrong' && (
        <Text variant="small" color="quiet">
          {t('wrongHint')}
        </Text>
      )}
      {table.ignored.length > 0 && (
        <Text variant="small" color="quiet">
          {t('ignored', { names: table.ignored.join(', ') })}
        </Text>
      )}
    </Card>
  );
};

const Import = ({ kind }) => {
  const { t } = useTranslation('import');
  const { table, choose, send, shareTemplate } = useImport(kind);
  const attempt = useAttempt();
  const explain = useErrorText();
  const [run, isBusy] = useBusy();
  const [failure, setFailure] = useState(null);

  // What needs attention comes first.
  const byState = groupBy(table?.rows ?? [], ({ state }) => state);
  const groups = Object.keys(ROW_STATES).flatMap((state) =>
    byState.has(state) ? [[state, byState.get(state)]] : [],
  );
  const records = groups.flatMap(([, rows]) =>
    rows.map((row) => ({ ...row, id: String(row.line) })),
  );
  const [waiting, added] = ['new', 'added'].map((state) => byState.get(state)?.length ?? 0);

  const step = (work) => () => {
    setFailure(null);
    run(() => work().catch((error) => setFailure(explain(error))));
  };
  const template = {
    label: t('getTemplate'),
    icon: 'download',
    onPress: () => attempt(() => shareTemplate(t(`${kind}.file`), t(`${kind}.template`))),
  };
  const status = failure ? (
    <Callout tone="red" body={failure} />
  ) : (
    isBusy && added > 0 && <Progress fraction={added / (added + waiting)} label={t('importing')} />
  );

  const footer = (
    <ActionBar above={status}>
      <Button
        large
        grow
        kind={waiting > 0 ? 'outline' : 'primary'}
        label={t('files:chooseFile')}
        busy={isBusy && waiting === 0}
        disabled={isBusy && waiting > 0}
        onPress={step(choose)}
      />
      {waiting > 0 && (
        <Button
          large
          grow
          label={t(`${kind}.send`, { count: waiting })}
          busy={isBusy}
          onPress={step(send)}
        />
      )}
    </ActionBar>
  );
  return (
    <Screen title={t(`${kind}.title`)} actions={[table && template]} footer={footer}>
      <RecordList
        list={{ records }}
        Item={ImportRow}
        header={table && <Summary table={table} groups={groups} />}
        empty={{
          icon: 'sheet',
          title: t('fromSpreadsheet'),
          body: t(`${kind}.how`),
          action: { kind: 'outline', ...template },
        }}
      />
    </Screen>
  );
};

export const ClientImportScreen = () => <Import kind="clients" />;

export const StaffImportScreen = () => <Import kind="staff" />;
