import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Progress } from '#components/atoms/Progress';
import { Text } from '#components/atoms/Text';
import { ActionBar } from '#components/molecules/ActionBar';
import { Callout } from '#components/molecules/Callout';
import { RecordList } from '#components/organisms/RecordList';
import { IMPORT_LAYOUTS } from '#domain/imports/layouts';
import { Problem } from '#domain/shared/Problem';
import { groupBy } from '#domain/shared/values';
import { usePayrollIds } from '#hooks/admin/useAdmin';
import { useAttempt, useBusy, useErrorText } from '#hooks/app/useFeedback';
import { useClients, usePeople, useSites } from '#hooks/directory/useDirectory';
import { useImport } from '#hooks/imports/useImport';
import { Screen } from '#screens/App/Shared/Screen';
import { ImportContext } from './ImportContext.jsx';
import { ImportRow, ROW_STATES } from './ImportRow.jsx';
import { ImportSummary } from './ImportSummary.jsx';

const STATE_ORDER = Object.keys(ROW_STATES);

// Within a state, rows with a note come first.
const placeOf = ({ state, notes }) => 2 * STATE_ORDER.indexOf(state) + Number(notes.length === 0);

/** Rows are compared with `existing`, so no file is taken until the `lists` behind it are whole. */
const Import = ({ kind, existing, lists }) => {
  const { t } = useTranslation('import');
  const layout = IMPORT_LAYOUTS[kind];
  const importing = useImport(layout, existing);
  const { preview, question, chooseFile, send, shareTemplate } = importing;
  const attempt = useAttempt();
  const explain = useErrorText();
  const [run, isBusy] = useBusy();
  const [failure, setFailure] = useState(null);

  // Until the buildings have an owner, every row would only say that it lacks one.
  const records = (!preview || question?.key === 'owner' ? [] : preview.rows)
    .map((row) => ({ ...row, id: String(row.line) }))
    .sort((a, b) => placeOf(a) - placeOf(b) || a.line - b.line);
  const groups = groupBy(records, ({ state }) => state);
  const [waiting, added] = ['new', 'added'].map((state) => groups.get(state)?.length ?? 0);

  const step = (work) => () => {
    setFailure(null);
    run(() => work().catch((error) => setFailure(explain(error))));
  };
  const isLoading = lists.some((list) => list.isLoading);
  const choose = async () => {
    if (lists.some((list) => list.isPartial || list.hasFailed)) throw new Problem('offline');
    await chooseFile();
  };
  const template = {
    label: t('getTemplate'),
    icon: 'download',
    onPress: () => attempt(() => shareTemplate(t(`${kind}.file`), t(`${kind}.template`))),
  };
  const status = () => {
    if (failure) return <Callout tone="red" body={failure} />;
    if (question && waiting > 0)
      return (
        <Text centered variant="small" color="quiet">
          {t('answerFirst')}
        </Text>
      );
    return (
      isBusy &&
      added > 0 && <Progress fraction={added / (added + waiting)} label={t('importing')} />
    );
  };

  const footer = (
    <ActionBar above={status()}>
      <Button
        large
        grow
        kind={waiting > 0 || question ? 'outline' : 'primary'}
        label={t('files:chooseFile')}
        busy={isLoading || (isBusy && waiting === 0)}
        disabled={isBusy && waiting > 0}
        onPress={step(choose)}
      />
      {waiting > 0 && (
        <Button
          large
          grow
          label={t(`${kind}.send`, { count: waiting })}
          busy={isBusy}
          disabled={Boolean(question)}
          onPress={step(send)}
        />
      )}
    </ActionBar>
  );
  const invitation = {
    icon: 'sheet',
    title: t('fromSpreadsheet'),
    body: t(`${kind}.how`),
    action: { kind: 'outline', ...template },
  };
  return (
    <ImportContext value={{ ...importing, layout, isBusy }}>
      <Screen title={t(`${kind}.title`)} actions={[preview && template]} footer={footer}>
        <RecordList
          list={{ records }}
          Item={ImportRow}
          header={preview && <ImportSummary groups={groups} />}
          empty={!preview && invitation}
        />
      </Screen>
    </ImportContext>
  );
};

export const ClientImportScreen = () => {
  const clients = useClients();
  const sites = useSites();
  return (
    <Import
      kind="clients"
      existing={{ clients: clients.records, sites: sites.records }}
      lists={[clients, sites]}
    />
  );
};

export const StaffImportScreen = () => {
  const people = usePeople({ withAllFormer: true });
  const payrollIds = usePayrollIds();
  const staff = people.records
    .filter(({ erased }) => !erased)
    .map((person) => ({
      ...person,
      payroll_id: payrollIds.get(person.id),
    }));
  return <Import kind="staff" existing={{ staff }} lists={[people]} />;
};
