import pLimit from 'p-limit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '#context/AppContext';
import { PDF_TYPE } from '#domain/files/media';
import { canGiveCode, joiningStateOf } from '#domain/people/joining';
import { isAdmin } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useNow } from '#hooks/app/useNow';
import { useStaff } from '#hooks/directory/useDirectory';
import { useShareMade } from '#hooks/files/useFileBytes';
import { joiningSlips } from '../../reports/joiningSlips.js';
import { useAdminister } from './useAdmin.js';

const CODES_AT_ONCE = 4;

/** Gives `stateOf(person)`: why they are not in yet, if the user is someone who can help them in. */
export const useJoiningState = () => {
  const user = useUser();
  const now = useNow();
  return (person) =>
    isAdmin(user) || canGiveCode(user, person) ? joiningStateOf(person, now) : null;
};

export const useNotJoined = () => {
  const staff = useStaff();
  const stateOf = useJoiningState();
  return { ...staff, records: staff.records.filter(stateOf) };
};

/** Gives `slipOf(person, issued)`: a code with the words to hand it over in its person's language. */
export const useSlip = () => {
  const { i18n } = useTranslation();
  return (person, issued) => {
    const t = i18n.getFixedT(person.language ?? i18n.language);
    const until = new Intl.DateTimeFormat(t('locale'), {
      weekday: 'long',
      month: 'long',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    }).format(issued.expires_at);
    return { t, until, name: person.full_name, username: issued.username, code: issued.code };
  };
};

/** Gives `[print(people), issuedCount]`, which makes a code for each and shares them as one PDF. */
export const usePrintedCodes = () => {
  const { t } = useTranslation('joining');
  const { company, disk, printer } = useApp().services;
  const administer = useAdminister();
  const slipOf = useSlip();
  const shareMade = useShareMade();
  const [issuedCount, setIssuedCount] = useState(0);

  const issue = async (person) => {
    const issued = await administer('issueJoiningCode', person.id);
    setIssuedCount((count) => count + 1);
    return slipOf(person, issued);
  };

  const print = async (people) => {
    setIssuedCount(0);
    const inTurn = pLimit(CODES_AT_ONCE);
    const results = await Promise.allSettled(people.map((person) => inTurn(issue, person)));
    // A code cannot be read again, so those that were made are printed even if others failed.
    const slips = results.flatMap(({ value }) => value ?? []);
    if (slips.length > 0) {
      const pdf = await printer.toPdf(joiningSlips(slips, company));
      await shareMade({ name: t('codes'), mime: PDF_TYPE }, (target) => disk.keep(pdf, target));
    }
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  };
  return [print, issuedCount];
};
