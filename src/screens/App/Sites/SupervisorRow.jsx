import { useTranslation } from 'react-i18next';
import { IconButton } from '#components/atoms/IconButton';
import { isManager } from '#domain/people/roles';
import { useOtherApps } from '#hooks/app/useOtherApps';
import { useKnown } from '#hooks/data/useRecord';
import { PersonRow } from '#screens/App/Shared/PersonRow';

/** A site's supervisor, or null if it has none who still is one. */
export const useSupervisor = (site) => {
  const person = useKnown('profiles', site.supervisor_id);
  return person?.active && isManager(person) ? person : null;
};

export const SupervisorRow = ({ supervisor: { id, full_name, phone } }) => {
  const { t } = useTranslation('sites');
  const { call } = useOtherApps();
  const button = phone && (
    <IconButton
      kind="tinted"
      icon="phone"
      label={t('call', { name: full_name })}
      onPress={() => call(phone)}
    />
  );
  return <PersonRow id={id} label={t('directory:supervisor')} aside={button} />;
};
