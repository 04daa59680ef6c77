import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Text } from '#components/atoms/Text';
import { Callout } from '#components/molecules/Callout';
import { Sheet } from './Sheet.jsx';

export const ConfirmSheet = ({ title, body, note, warning, yes, no, danger, onDone }) => {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onDone={onDone}>
      <Text color="quiet">{body}</Text>
      {note}
      {warning && <Callout tone="amber" body={warning} />}
      <Button kind={danger ? 'danger' : 'primary'} label={yes} onPress={() => onDone(true)} />
      <Button kind="outline" label={no ?? t('cancel')} onPress={onDone} />
    </Sheet>
  );
};
