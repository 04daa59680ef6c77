import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Section } from '#components/molecules/Section';
import { isDeskStaff } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { FindingCard } from './FindingCard.jsx';

/** Starts an inspection of a `site`, perhaps from an `order` or a `ticket`. Each is an id. */
export const InspectButton = ({ site, order, ticket }) => {
  const { t } = useTranslation('inspections');
  const navigation = useNavigation();
  if (!isDeskStaff(useUser()) || !site) return null;
  return (
    <Button
      kind="outline"
      icon="inspect"
      label={t(order ? 'inspectVisit' : 'inspect')}
      onPress={() => navigation.navigate('InspectionForm', { site, order, ticket })}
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
