import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { Button } from '#components/atoms/Button';
import { usePicker } from '#components/organisms/LivePicker';
import { tasksOf } from '#domain/jobs/checklist';
import { scopeTemplates } from '#domain/kinds/scopeTemplates';
import { SHIPPED_TEMPLATES } from '#domain/scope/shippedTemplates';
import { showToast } from '#hooks/app/useFeedback';
import { usePrompt } from '#hooks/app/usePrompt';
import { useSavedTemplates, useTemplateActions, useWording } from '#hooks/scope/useScope';
import { describeScope } from '#i18n/describeScope';

const nameSchema = scopeTemplates.schema.pick(['name']);

export const PickTemplateButton = ({ label, onPick }) => {
  const { t } = useTranslation('scope');
  const wording = useWording();
  const templates = [...useSavedTemplates().records, ...SHIPPED_TEMPLATES];
  const ask = usePicker({
    title: t('templates'),
    options: templates.map((template) => ({
      value: template.id,
      icon: 'template',
      label: wording(template, 'name'),
      detail: describeScope(t, tasksOf(template)),
    })),
  });
  const take = useLatestCallback((picked) => {
    const template = templates.find(({ id }) => id === picked?.value);
    if (template) onPick(template);
  });
  return <Button kind="outline" icon="template" label={label} onPress={() => ask().then(take)} />;
};

export const SaveTemplateButton = ({ checklist }) => {
  const { t } = useTranslation('scope');
  const { create } = useTemplateActions();
  const open = usePrompt('templateName', {
    title: t('saveTemplate'),
    label: t('templateName'),
    yes: t('common:save'),
    schema: nameSchema,
    onSubmit: async ({ name }) => {
      await create({ name, checklist });
      showToast(t('templateSaved'));
    },
  });
  return <Button kind="plain" icon="copy" label={t('saveTemplate')} onPress={open} />;
};
