import { unique } from '#domain/shared/values';
import { createFormat } from '#i18n/format';

/** Dates and times for a report: in the company's zone wherever the phone is, and never "Today". */
export const createReportFormat = ({ t, company: { zone: timeZone, currency } }) => {
  const { time, date, length } = createFormat({ t, currency, timeZone });
  const [plain, named] = [undefined, 'long'].map(
    (timeZoneName) =>
      new Intl.DateTimeFormat(t('common:locale'), {
        ...{ timeZone, timeZoneName },
        ...{ hour: 'numeric', minute: '2-digit' },
      }),
  );
  // On iOS, `formatToParts` cuts a zone's name into its words.
  const zoneAt = (at) =>
    named
      .format(at)
      .replace(plain.format(at), '')
      .replace(/^[\s(,]+|\)$/g, '');

  return {
    time,
    date,
    length,
    moment: (at) => `${date(at)}, ${time(at)}`,
    /** The zone's name at these times, which is two names if the clocks changed between them. */
    zone: (...times) => unique(times.map(zoneAt)).join(' / '),
  };
};
