import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pill } from '#components/atoms/Pill';
import { Spinner } from '#components/atoms/Spinner';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { useOwnDeletionRequest } from '#hooks/account/useAccount';
import { useSignOut } from '#hooks/account/useSignOut';
import { useConfirm } from '#hooks/app/useConfirm';
import { useBusy } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';

const DeletionRow = () => {
  const { t } = useTranslation('account');
  const format = useFormat();
  const confirm = useConfirm();
  const { request, send } = useOwnDeletionRequest();
  const [run, isBusy] = useBusy();
  const isPending = request?.status === 'pending';

  return (
    <ListRow
      icon="remove"
      color={isPending ? 'quiet' : 'danger'}
      title={t('requestDeletion')}
      detail={
        request &&
        t(`request.${request.status}`, {
          when: format.moment(request.requested_at),
          reason: request.reason,
        })
      }
      trailing={isPending ? <Pill state="pending" label={t('pending')} /> : isBusy && <Spinner />}
      disabled={isPending}
      onPress={async () => (await confirm('account:deletion', { danger: true })) && run(send)}
    />
  );
};

export const PrivacyAndSignOut = ({ children }) => {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <>
      <RowGroup title={t('privacy')}>
        {children}
        <ListRow
          icon="privacy"
          title={t('collected.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <DeletionRow />
      </RowGroup>
      <RowGroup>
        <ListRow icon="signOut" color="primary" title={t('signOut')} onPress={useSignOut()} />
      </RowGroup>
    </>
  );
};
