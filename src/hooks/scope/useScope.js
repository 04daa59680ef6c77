import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { linesOf } from '#domain/jobs/checklist';
import { versionsOf } from '#domain/schedule/rules';
import { glossaryOf } from '#domain/scope/glossary';
import { SHIPPED_TEMPLATES } from '#domain/scope/shippedTemplates';
import { wordingOf } from '#domain/scope/wording';
import { useActions } from '#hooks/data/useActions';
import { useKeptList } from '#hooks/data/useList';
import { useCopy } from '#hooks/data/useSources';
import { useSeriesList } from '#hooks/schedule/useSchedule';
import { templateDirectory, templateOperations } from '#repositories/scopeTemplates';

/** Gives `wording(record, field)`, in the user's language where the record has it. */
export const useWording = () => {
  const { language } = useTranslation().i18n;
  return (record, name) => wordingOf(record, language, name);
};

export const useSavedTemplates = () => useKeptList(templateDirectory);

export const useTemplateActions = () => useActions(templateOperations);

/** Gives the Spanish that an English line has in any template or job on this phone. */
export const useGlossary = () => {
  const [templates, series] = [useSavedTemplates().records, useSeriesList().records];
  const orders = useCopy((copy) => copy.known('workOrders'));
  return useMemo(() => {
    const oneOffs = [...orders.values()].filter(({ series_id }) => !series_id);
    const jobs = [...SHIPPED_TEMPLATES, ...oneOffs, ...series.flatMap(versionsOf), ...templates];
    return glossaryOf(jobs.filter(({ checklist }) => checklist).flatMap(linesOf));
  }, [templates, series, orders]);
};
