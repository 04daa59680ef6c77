import { useTranslation } from 'react-i18next';
import { Pill } from '#components/atoms/Pill';
import { ListRow } from '#components/molecules/ListRow';
import { Page } from '#components/molecules/Page';
import { RowGroup } from '#components/molecules/Section';
import { PickerSheet } from '#components/organisms/PickerSheet';
import { useSheet } from '#context/SheetContext';
import { useMe, useProfileActions } from '#hooks/account/useAccount';
import { useAttempt } from '#hooks/app/useFeedback';
import { useMediaIntake } from '#hooks/media/useMediaIntake';
import { Avatar } from '#screens/App/Shared/Avatar';
import { Heading } from '#screens/App/Shared/Heading';
import { Screen } from '#screens/App/Shared/Screen';
import { PrivacyAndSignOut } from './PrivacyAndSignOut.jsx';

export const ProfileScreen = ({ navigation }) => {
  const { t } = useTranslation('account');
  const me = useMe();
  const ask = useSheet();
  const attempt = useAttempt();
  const { update, setAvatar } = useProfileActions();
  const { collect } = useMediaIntake();
  const edit = () => navigation.navigate('ProfileForm');

  const changePhoto = async () => {
    const options = [
      { value: 'camera', icon: 'camera', label: t('takePhoto') },
      { value: 'library', icon: 'library', label: t('thread:cameraDenied.yes') },
      {
        value: 'none',
        icon: 'remove',
        label: t('thread:removePhoto.yes'),
        retired: !me.avatar_path,
      },
    ];
    const picked = await ask(PickerSheet, { title: t('changePhoto'), options });
    if (picked)
      await (picked.value === 'none'
        ? update({ avatar_path: null })
        : collect(picked.value, setAvatar));
  };

  return (
    <Screen title={t('profile')}>
      <Page>
        <Heading leading={<Avatar id={me.id} size={72} />} title={me.full_name} below={me.position}>
          <Pill state="open" label={t(`role.${me.role}`)} />
        </Heading>
        <RowGroup>
          <ListRow icon="camera" title={t('changePhoto')} onPress={() => attempt(changePhoto)} />
          <ListRow icon="person" label={t('fullName')} title={me.full_name} onPress={edit} />
          <ListRow
            icon="phone"
            label={t('phone')}
            title={me.phone ?? t('notGiven')}
            onPress={edit}
          />
          {me.email && <ListRow icon="mail" label={t('email')} title={me.email} />}
          {me.username && <ListRow icon="key" label={t('username')} title={me.username} />}
        </RowGroup>
        <PrivacyAndSignOut />
      </Page>
    </Screen>
  );
};
