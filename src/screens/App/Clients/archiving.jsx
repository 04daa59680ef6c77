import { ArchivingImpact } from '#screens/App/Schedule/Impact';

/** The form's last button for a client or a site, which are archived and never deleted. */
export const archivingOf = (t, record, archive) => {
  const question = record.archived ? 'directory:restore' : 'directory:archive';
  return {
    icon: 'archive',
    label: t(`${question}.yes`),
    question,
    note: !record.archived && <ArchivingImpact place={record} />,
    run: () => archive(record, !record.archived),
  };
};
