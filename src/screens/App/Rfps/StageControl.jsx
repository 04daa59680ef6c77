import { useTranslation } from 'react-i18next';
import { Callout } from '#components/molecules/Callout';
import { ChipChoices } from '#components/molecules/ChipRow';
import { optionsOf } from '#components/molecules/ChoiceField';
import { Section } from '#components/molecules/Section';
import { clientKeyOf } from '#domain/imports/clients/keys';
import { RFP_STAGES, stageSuggestedBy } from '#domain/kinds/rfps';
import { useOneAtATime } from '#hooks/app/useFeedback';
import { useClients } from '#hooks/directory/useDirectory';
import { useRfpActions } from '#hooks/rfps/useRfps';

/** Offers to link a prospect that has become a client, or to make a client of one that is won. */
const ProspectOffer = ({ rfp }) => {
  const { t } = useTranslation('rfps');
  const { makeClient, linkClient } = useRfpActions();
  const run = useOneAtATime();
  const { records, isLoading, isPartial } = useClients();
  const key = clientKeyOf({ name: rfp.prospect_name });
  const client = records.find((each) => clientKeyOf(each) === key);
  if (!client && (rfp.stage !== 'won' || isLoading || isPartial)) return null;

  const offer = client ? 'linkClient' : 'makeClient';
  const accept = () => run(() => (client ? linkClient(rfp, client) : makeClient(rfp, records)));
  return (
    <Callout
      tone="green"
      icon={client ? 'client' : 'trophy'}
      body={t(`${offer}.body`, { name: client?.name ?? rfp.prospect_name })}
      actions={[{ label: t(`${offer}.yes`), onPress: accept }]}
    />
  );
};

export const StageControl = ({ rfp, bids }) => {
  const { t } = useTranslation('rfps');
  const { edit } = useRfpActions();
  const run = useOneAtATime();
  const suggested = stageSuggestedBy(bids, rfp);
  const moveTo = (stage) => run(() => edit(rfp, { stage }));
  return (
    <Section title={t('stage')}>
      <ChipChoices
        wrap
        label={t('stage')}
        options={optionsOf(RFP_STAGES, (stage) => t(`status.${stage}`))}
        value={rfp.stage}
        onChange={moveTo}
      />
      {suggested && (
        <Callout
          body={t(`suggest.${suggested}.body`)}
          actions={[{ label: t(`suggest.${suggested}.yes`), onPress: () => moveTo(suggested) }]}
        />
      )}
      {!rfp.client_id && <ProspectOffer rfp={rfp} />}
    </Section>
  );
};
