import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { SearchField } from '#components/molecules/SearchField';
import { RecordList } from '#components/organisms/RecordList';
import { totalOf } from '#domain/hours/hours';
import { isOpen } from '#domain/jobs/visits';
import { searchFor } from '#domain/records/search';
import { compareText } from '#domain/shared/compareText';
import { groupBy, unique } from '#domain/shared/values';
import { checkedPeriod } from '#domain/time/periods';
import { useNames } from '#hooks/directory/useDirectory';
import { Avatar } from '#screens/App/Shared/Avatar';
import { PersonRow } from '#screens/App/Shared/PersonRow';
import { useHasRoomForTable } from '#themes/useColumn';
import { ApprovalState, UncheckedEarlier } from './Approval.jsx';
import { DifferenceRow, differencesIn } from './DifferenceRow.jsx';
import { FigureRow, TableHeadings } from './Figures.jsx';
import { PayrollSummary } from './PayrollSummary.jsx';
import { useHourCells } from './useHourCells.js';
import { VisitLine } from './VisitLine.jsx';

const Item = ({ record: { section, period, user_id: id, subject } }) => {
  const { t } = useTranslation('hours');
  const navigation = useNavigation();
  const [nameOf, cellsOf] = [useNames(), useHourCells()];
  const openPerson = () => navigation.navigate('PersonHours', { id, ...checkedPeriod(period) });

  if (section === 'flagged') {
    return (
      <Card>
        <VisitLine visit={subject} />
      </Card>
    );
  }
  if (section === 'concerns') {
    const open = () => navigation.navigate('Concern', { id: subject.id });
    return (
      <Card stripe="pending">
        <PersonRow id={id} detail={subject.body} onPress={open} />
      </Card>
    );
  }
  if (section === 'differences') return <DifferenceRow line={subject} onPress={openPerson} />;

  const cells = cellsOf(totalOf(subject.lines));
  if (!id) return <TableHeadings cells={cells} />;
  return (
    <FigureRow
      leading={<Avatar id={id} size={32} />}
      title={nameOf(id)}
      detail={
        subject.flagged
          ? t('count.flagged', { count: subject.flagged })
          : subject.isAtWork && t('atWork')
      }
      headline={`${cells.at(-1).text} h`}
      cells={cells}
      onPress={openPerson}
    />
  );
};

/** What needs a look comes first, and then a row a person. */
export const PayrollList = ({ payroll, concerns, refresh, onOpen }) => {
  const { t } = useTranslation('hours');
  const [nameOf, isTable] = [useNames(), useHasRoomForTable()];
  const [search, setSearch] = useState('');
  const isFound = searchFor(search);
  const { period, lines, visits } = payroll;

  const rowsOf = (section, subjects) =>
    subjects
      .filter(({ user_id }) => isFound(nameOf(user_id)))
      .map((subject, index) => ({
        id: `${section} ${subject.id ?? index}`,
        ...{ section, period, user_id: subject.user_id, subject },
      }));
  const [linesOf, visitsOf, flaggedOf] = [lines, visits, payroll.flagged].map((each) =>
    groupBy(each, ({ user_id }) => user_id),
  );
  const people = unique([...linesOf.keys(), ...visitsOf.keys()])
    .sort((a, b) => compareText(nameOf(a), nameOf(b)))
    .map((id) => ({
      id,
      user_id: id,
      lines: linesOf.get(id) ?? [],
      flagged: flaggedOf.get(id)?.length,
      isAtWork: visitsOf.get(id)?.some(isOpen),
    }));
  const table = rowsOf('people', people);
  const records = [
    ...rowsOf('flagged', payroll.flagged),
    ...rowsOf('concerns', concerns),
    ...rowsOf('differences', differencesIn(payroll)),
    ...(isTable && table.length > 0
      ? [{ id: 'headings', section: 'people', subject: { lines: [] } }]
      : []),
    ...table,
  ];

  const header = (
    <>
      {(people.length > 0 || payroll.isApproved) && (
        <PayrollSummary lines={lines} isApproved={payroll.isApproved}>
          <ApprovalState payroll={payroll} onOpen={onOpen} />
        </PayrollSummary>
      )}
      <UncheckedEarlier payroll={payroll} onOpen={onOpen} />
      {people.length > 7 && (
        <SearchField label={t('searchPeople')} value={search} onChange={setSearch} />
      )}
    </>
  );
  return (
    <RecordList
      list={{ records, refresh }}
      Item={Item}
      headingOf={({ section }) => t(`section.${section}`)}
      header={header}
      onClearFilters={search ? () => setSearch('') : undefined}
      empty={{ icon: 'clock', title: t('empty.title'), body: t('empty.body') }}
    />
  );
};
