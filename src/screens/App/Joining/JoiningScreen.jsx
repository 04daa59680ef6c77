import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Card } from '#components/atoms/Card';
import { IconButton } from '#components/atoms/IconButton';
import { Stack } from '#components/atoms/Layout';
import { Spinner } from '#components/atoms/Spinner';
import { Text } from '#components/atoms/Text';
import { ActionBar } from '#components/molecules/ActionBar';
import { SearchField } from '#components/molecules/SearchField';
import { RecordList } from '#components/organisms/RecordList';
import { JOINING_CODE_DAYS, joinsByCode, needsCode } from '#domain/people/joining';
import { searchFor } from '#domain/records/search';
import { useJoiningState, useNotJoined, usePrintedCodes } from '#hooks/admin/useJoining';
import { useConfirm } from '#hooks/app/useConfirm';
import { useBusy } from '#hooks/app/useFeedback';
import { useFilters } from '#hooks/app/useFilters';
import { useNow } from '#hooks/app/useNow';
import { PersonRow } from '#screens/App/Shared/PersonRow';
import { Screen } from '#screens/App/Shared/Screen';
import { JoiningMark } from './JoiningCallouts.jsx';
import { useWayIn } from './useWayIn.js';

const NewcomerCard = ({ record: person }) => {
  const state = useJoiningState()(person);
  const { busy, label, ...button } = useWayIn(person);
  const action = busy ? (
    <Stack padded>
      <Spinner />
    </Stack>
  ) : (
    <IconButton kind="tinted" label={`${label}, ${person.full_name}`} {...button} />
  );
  return (
    <Card>
      <PersonRow id={person.id} detail={null} aside={action}>
        <Text variant="small" color="quiet" numberOfLines={1}>
          {person.email ?? person.username}
        </Text>
        {state && <JoiningMark state={state} />}
      </PersonRow>
    </Card>
  );
};

/** For those who have no code that works. Once all have one, it replaces a sheet that was lost. */
const PrintBar = ({ people }) => {
  const { t } = useTranslation('joining');
  const confirm = useConfirm();
  const now = useNow();
  const [print, issuedCount] = usePrintedCodes();
  const [run, isBusy] = useBusy();
  const lacking = people.filter((person) => needsCode(person, now));
  const [question, chosen] = lacking.length > 0 ? ['print', lacking] : ['reprint', people];
  const facts = { count: chosen.length, days: JOINING_CODE_DAYS };

  return (
    <ActionBar>
      <Button
        large
        grow
        icon="pdf"
        kind={lacking.length > 0 ? 'primary' : 'outline'}
        label={isBusy ? t('issued', { count: issuedCount }) : t(`${question}.offer`, facts)}
        busy={isBusy}
        onPress={async () =>
          (await confirm(`joining:${question}`, facts)) && run(() => print(chosen))
        }
      />
    </ActionBar>
  );
};

export const JoiningScreen = () => {
  const { t } = useTranslation('joining');
  const { searchBox, onClearFilters } = useFilters();
  const notJoined = useNotJoined();
  const isFound = searchFor(searchBox.value);
  const records = notJoined.records.filter(({ full_name, position, username }) =>
    isFound([full_name, position, username].join(' ')),
  );
  const byCode = records.filter(joinsByCode);

  return (
    <Screen
      title={t('title')}
      below={<SearchField label={t('search')} {...searchBox} />}
      footer={byCode.length > 0 && <PrintBar people={byCode} />}
    >
      <RecordList
        list={{ ...notJoined, records }}
        Item={NewcomerCard}
        onClearFilters={onClearFilters}
        empty={{ icon: 'done', tone: 'green', title: t('empty.title'), body: t('empty.body') }}
      />
    </Screen>
  );
};
