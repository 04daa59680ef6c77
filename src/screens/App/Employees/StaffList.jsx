import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Pill } from '#components/atoms/Pill';
import { ChipChoices, ChipRow } from '#components/molecules/ChipRow';
import { optionsOf } from '#components/molecules/ChoiceField';
import { RecordList } from '#components/organisms/RecordList';
import { ROLES } from '#domain/people/roles';
import { searchFor } from '#domain/records/search';
import { useJoiningState, useNotJoined } from '#hooks/admin/useJoining';
import { usePeople } from '#hooks/directory/useDirectory';
import { JoiningMark, NotJoinedCard } from '#screens/App/Joining/JoiningCallouts';
import { KnownPersonRow } from '#screens/App/Shared/PersonRow';

const StaffCard = ({ record: person }) => {
  const { t } = useTranslation();
  const joining = useJoiningState()(person);
  return (
    <Card>
      <KnownPersonRow
        id={person.id}
        person={person}
        detail={person.position ?? t(`role.${person.role}`)}
        trailing={person.active ? undefined : <Pill label={t('inactive')} />}
      >
        {joining && <JoiningMark state={joining} />}
      </KnownPersonRow>
    </Card>
  );
};

/** Those who have left show only under their own filter, or to a search. */
const isInGroup = (person, group, isSearching) => {
  // The page of someone who was deleted still lists the work that they left open.
  if (group === 'inactive') return !person.active;
  return (person.active || (isSearching && !person.erased)) && (!group || person.role === group);
};

export const StaffList = ({ filters: { group }, setFilter, searchBox, onClearFilters, header }) => {
  const { t } = useTranslation();
  const isSearching = searchBox.value !== '';
  const staff = usePeople({ withAllFormer: group === 'inactive' || isSearching });
  const notJoinedCount = useNotJoined().records.length;
  const isFound = searchFor(searchBox.value);
  const records = staff.records.filter(
    (person) =>
      isInGroup(person, group, isSearching) &&
      isFound([person.full_name, person.position, t(`role.${person.role}`)].join(' ')),
  );
  const groups = [
    { label: t('all') },
    ...optionsOf(ROLES, (role) => t(`role.${role}`)),
    { value: 'inactive', label: t('inactive') },
  ];

  return (
    <>
      <ChipRow>
        <ChipChoices
          label={t('roleField')}
          options={groups}
          value={group}
          onChange={setFilter('group')}
        />
      </ChipRow>
      <RecordList
        list={{ ...staff, records }}
        Item={StaffCard}
        header={
          (header || notJoinedCount > 0) && (
            <>
              {header}
              {notJoinedCount > 0 && <NotJoinedCard count={notJoinedCount} />}
            </>
          )
        }
        filters={{ group, search: searchBox.value }}
        onClearFilters={onClearFilters}
      />
    </>
  );
};
