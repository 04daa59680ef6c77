import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Column } from '#components/atoms/Layout';
import { Callout } from '#components/molecules/Callout';
import { useConfirm } from '#hooks/app/useConfirm';
import { useUnsentTexts } from '#hooks/sync/useTypedText';

const LEAVING_ROOM = { flexGrow: 0, maxHeight: '40%' };

const useMayDiscard = () => {
  const confirm = useConfirm();
  return (name) =>
    confirm(name === 'comment' ? 'thread:discardComment' : 'discardEdits', { danger: true });
};

const LeaveGuard = ({ name }) => {
  const navigation = useNavigation();
  const mayDiscard = useMayDiscard();
  usePreventRemove(true, async ({ data }) => {
    if (await mayDiscard(name)) navigation.dispatch(data.action);
  });
  return null;
};

const Stranded = ({ name, text, discard }) => {
  const { t } = useTranslation();
  const mayDiscard = useMayDiscard();
  const action = {
    kind: 'plain',
    label: t('discardEdits.yes'),
    onPress: async () => (await mayDiscard(name)) && discard(),
  };
  return <Callout selectable tone="amber" title={t('unsentText')} body={text} actions={[action]} />;
};

/** Asks before a screen with unsent text is left, and shows any text whose control has gone. */
export const UnsentText = () => {
  const { names, stranded } = useUnsentTexts();
  // Deferred, because switching the guard draws the whole navigator again.
  const guarded = useDeferredValue(names[0]);
  return (
    <>
      {guarded && <LeaveGuard name={guarded} />}
      {stranded.length > 0 && (
        <ScrollView style={LEAVING_ROOM}>
          <Column padded gap="sm">
            {stranded.map((each) => (
              <Stranded key={each.name} {...each} />
            ))}
          </Column>
        </ScrollView>
      )}
    </>
  );
};
