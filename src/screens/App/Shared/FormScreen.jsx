import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Text } from '#components/atoms/Text';
import { ActionBar } from '#components/molecules/ActionBar';
import { Page } from '#components/molecules/Page';
import { Form, FormFailure, SubmitButton } from '#components/organisms/Form';
import { idOf } from '#domain/records/paths';
import { mapValues } from '#domain/shared/values';
import { useConfirm } from '#hooks/app/useConfirm';
import { showToast, useOneAtATime } from '#hooks/app/useFeedback';
import { useEarlierDraft, useKeepDraft } from '#hooks/sync/useDraft';
import { useNoticeDraft } from '#hooks/sync/useNotices';
import { Screen } from './Screen.jsx';

// Entered over the form's initial values, so that leaving it still asks first.
const useDraftValues = (isLasting) => {
  const route = useRoute();
  const { values, dirty, setValues } = useFormikContext();
  const earlier = useEarlierDraft(route).values;
  useLayoutEffect(() => {
    if (earlier) setValues((initial) => ({ ...initial, ...earlier }));
  }, [earlier, setValues]);
  useKeepDraft(route, dirty ? values : null, dirty && isLasting);
};

const Frame = ({ title, subtitle, saveLabel, ending, opens, isLasting, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { dirty, submitCount, isValid } = useFormikContext();
  useDraftValues(isLasting && !ending);
  const isUnsaved = dirty && !ending;

  useEffect(() => {
    if (!isUnsaved || !isLasting) return undefined;
    return navigation.addListener('beforeRemove', () => showToast(t('draftIsKept')));
  }, [navigation, isUnsaved, isLasting, t]);

  usePreventRemove(isUnsaved && !isLasting, async ({ data }) => {
    if (await confirm('discardEdits', { danger: true })) navigation.dispatch(data.action);
  });

  // After the render that lifts the guard above.
  const leave = useEffectEvent(() =>
    opens && ending.path
      ? navigation.replace(opens, { id: idOf(ending.path) })
      : navigation.goBack(),
  );
  useEffect(() => {
    if (ending) leave();
  }, [ending]);

  const problem =
    submitCount > 0 && !isValid ? (
      <Text centered variant="small" color="danger">
        {t('checkFields')}
      </Text>
    ) : (
      <FormFailure />
    );
  const footer = (
    <ActionBar above={problem}>
      <SubmitButton grow label={saveLabel ?? t('save')} />
    </ActionBar>
  );
  return (
    <Screen title={title} subtitle={subtitle} footer={footer}>
      <Page>{children}</Page>
    </Screen>
  );
};

const RemovalButton = ({ removal, onRemoved }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const run = useOneAtATime();
  const { dirty } = useFormikContext();

  const remove = async () => {
    const warning = dirty && t('editsWillBeLost');
    if (!(await confirm(removal.question, { danger: true, note: removal.note, warning }))) return;
    await removal.run?.();
    onRemoved();
  };
  return (
    <Button
      kind="caution"
      icon={removal.icon ?? 'remove'}
      label={removal.label}
      onPress={() => run(remove)}
    />
  );
};

/**
 * A form for `schema`'s fields, starting from `values`. When `onSave` has resolved with a path, it
 * `opens` that record's screen, or else goes back. `removal` is `{ label, question, note, run }`.
 * Leaving asks before discarding what was entered, unless it `isLasting`, and keeps that as a draft.
 */
export const FormScreen = ({ schema, values, onSave, removal, children, ...frame }) => {
  const draft = useNoticeDraft(useRoute().params?.notice);
  const [ending, setEnding] = useState(null);
  const given = { ...values, ...draft.values };
  const initialValues = mapValues(schema.getDefault(), (usual, field) => given[field] ?? usual);

  const save = async (input) => {
    const path = await draft.save(input, onSave);
    return path !== false && setEnding({ path });
  };

  return (
    <Form schema={schema} initialValues={initialValues} onSubmit={save}>
      <Frame ending={ending} {...frame}>
        {children}
        {removal && <RemovalButton removal={removal} onRemoved={() => setEnding({})} />}
      </Frame>
    </Form>
  );
};
