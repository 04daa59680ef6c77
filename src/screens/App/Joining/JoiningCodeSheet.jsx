import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Stack } from '#components/atoms/Layout';
import { QrCode } from '#components/atoms/QrCode';
import { Text } from '#components/atoms/Text';
import { Sheet } from '#components/organisms/Sheet';
import { groupedCode, joiningLinkOf } from '#domain/people/joining';
import { useSlip } from '#hooks/admin/useJoining';
import { useFormat } from '#hooks/app/useFormat';
import { useOtherApps } from '#hooks/app/useOtherApps';

export const JoiningCodeSheet = ({ person, issued, onDone }) => {
  const { t } = useTranslation('joining');
  const format = useFormat();
  const { shareText } = useOtherApps();
  const { t: inTheirLanguage, ...slip } = useSlip()(person, issued);
  const [code, link] = [groupedCode(issued.code), joiningLinkOf(issued)];

  return (
    <Sheet title={person.full_name} onDone={onDone}>
      <Text color="quiet">{t('scanHint')}</Text>
      <QrCode text={link} label={t('qr')} width={216} />
      <Stack>
        <Text selectable centered variant="display" testID="joining-code">
          {code}
        </Text>
        <Text selectable centered>
          {`${t('account:username')}: `}
          <Text strong>{issued.username}</Text>
        </Text>
      </Stack>
      <Text centered variant="small" color="quiet">
        {t('shownOnce', { until: format.moment(issued.expires_at) })}
      </Text>
      <Button
        kind="outline"
        icon="share"
        label={t('share')}
        onPress={() => shareText(inTheirLanguage('joining:message', { ...slip, code, link }))}
      />
      <Button label={t('done')} onPress={() => onDone()} />
    </Sheet>
  );
};
