import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Card } from '#components/atoms/Card';
import { Row } from '#components/atoms/Layout';
import { Spinner } from '#components/atoms/Spinner';
import { ListRow } from '#components/molecules/ListRow';
import { rejectionSchema } from '#domain/kinds/profiles';
import { useAdminister } from '#hooks/admin/useAdmin';
import { useConfirm } from '#hooks/app/useConfirm';
import { showToast, useBusy } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { usePrompt } from '#hooks/app/usePrompt';
import { useNames } from '#hooks/directory/useDirectory';
import { useHoursExport } from '#screens/App/Hours/ExportMenu';
import { PersonRow } from '#screens/App/Shared/PersonRow';

export const DeletionRequestCard = ({ record, isOnTheirPage }) => {
  const { user_id, requested_at, started_by } = record;
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const format = useFormat();
  const nameOf = useNames();
  const confirm = useConfirm();
  const administer = useAdminister();
  const [run, isBusy] = useBusy();
  const exporting = useHoursExport();

  const complete = async () => {
    if (!(await confirm('admin:erase', { name: nameOf(user_id), danger: true }))) return;
    await run(async () => {
      await administer('completeDeletion', user_id);
      showToast(t('erased'));
      // Their page lists the work that they left open.
      if (!isOnTheirPage) navigation.navigate('Employee', { id: user_id });
    });
  };
  const reject = usePrompt(`rejection ${user_id}`, {
    title: t('rejectRequest'),
    label: t('reason'),
    hint: t('reasonHint'),
    yes: t('rejectRequest'),
    schema: rejectionSchema,
    onSubmit: (values) => administer('rejectDeletion', user_id, values),
  });

  const story = t(started_by ? 'deletionStarted' : 'askedForDeletion', {
    when: format.moment(requested_at),
    actor: started_by && nameOf(started_by),
  });

  return (
    <Card stripe="pending">
      {isOnTheirPage ? (
        <ListRow icon="privacy" title={story} />
      ) : (
        <PersonRow id={user_id} detail={story} />
      )}
      <ListRow
        icon="share"
        color="primary"
        title={t('hours:beforeDeletion.title')}
        detail={t('hours:beforeDeletion.detail')}
        trailing={exporting.isBusy && <Spinner />}
        onPress={() => exporting.choose({ personId: user_id })}
      />
      <Row padded wrap style={{ paddingTop: 0 }}>
        <Button grow kind="outline" label={t('reject')} disabled={isBusy} onPress={reject} />
        <Button
          grow
          kind="danger"
          label={t('completeDeletion')}
          busy={isBusy}
          disabled={exporting.isBusy}
          onPress={complete}
        />
      </Row>
    </Card>
  );
};
