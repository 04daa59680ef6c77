import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Section } from '#components/molecules/Section';
import { isDeskStaff } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useSetAsideDrafts } from '#hooks/sync/useDraft';
import { FindingCard } from './FindingCard.jsx';

/**
 * Starts an inspection of a `site`, perhaps from an `order` or a `ticket`, or else continues the one
 * that was left unfinished there. Each is an id.
 */
export const InspectButton = ({ site, order, ticket, kind = 'outline' }) => {
  const { t } = useTranslation('inspections');
  const navigation = useNavigation();
  const draft = useSetAsideDrafts('InspectionForm').find(({ route }) => route.params.site === site);
  if (!isDeskStaff(useUser()) || !site) return null;
  const params = draft?.route.params ?? { site, order, ticket };
  return (
    <Button
      kind={kind}
      icon="inspect"
      label={t((draft && 'continue') || (order ? 'inspectVisit' : 'inspect'))}
      onPress={() => navigation.navigate('InspectionForm', params)}
    />
  );
};

/** The failures that a ticket or order was made to put right. */
export const FromInspection = ({ job }) => {
  const { t } = useTranslation('inspections');
  const navigation = useNavigation();
  const canOpen = isDeskStaff(useUser());
  if (!job.findings) return null;
  const open = () => navigation.navigate('Inspection', { id: job.inspection_id }, { pop: true });
  return (
    <Section title={t('from')} action={canOpen && { label: t('open'), onPress: open }}>
      {job.findings.map((finding) => (
        <FindingCard key={finding.id} line={finding} photos={finding.photos} shownBy={job} />
      ))}
    </Section>
  );
};
