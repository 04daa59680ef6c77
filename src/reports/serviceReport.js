import { timeOnSiteOf } from '#domain/jobs/visitFlags';
import { PHOTO_PHASES } from '#domain/kinds/photos';
import { markup } from './markup.js';
import { styles } from './serviceReport.styles.js';

const fact = (label, value, more) =>
  value &&
  markup`<div><dt>${label}</dt><dd>${value}${more && markup`<br><small>${more}</small>`}</dd></div>`;

const checklistPart = ({ t, format, checklist: { sections, removed, done, total } }) => {
  const row = ({ text, ticks: [tick] }) =>
    markup`<tr><td class="done">${tick ? '✓' : ''}</td><td>${text}</td><td><small>${tick ? format.time(tick.at) : t('report.notDone')}</small></td></tr>`;
  const group = (title, tasks) =>
    markup`${title && markup`<tr><td colspan="2"><strong>${title}</strong></td><td></td></tr>`}${tasks.map(row)}`;
  const groups = [
    ...sections.map(({ heading, tasks }) => group(heading?.text, tasks)),
    ...(removed.length > 0 ? [group(t('report.alsoDone'), removed)] : []),
  ];
  return (
    groups.length > 0 &&
    markup`<h2>${t('checklist')} <small>${t('progress', { done, total })}</small></h2><table>${groups}</table>`
  );
};

const photosPart = ({ t, format, photos }) => {
  const figure = ({ picture, phase, caption, taken_at, upload_state }) => {
    const notes = [
      format.time(taken_at),
      upload_state === 'pending' && picture && t('thread:upload.coming'),
    ];
    const image = picture
      ? markup`<img src="${picture}" alt="">`
      : markup`<div class="absent">${t('thread:upload.coming')}</div>`;
    return markup`<figure>${image}<figcaption><strong>${t(`thread:phase.${phase}`)}</strong> ${caption} <small>${notes.filter(Boolean).join(' · ')}</small></figcaption></figure>`;
  };
  return markup`<h2>${t('thread:photos')}</h2>${PHOTO_PHASES.flatMap((phase) => photos.filter((photo) => photo.phase === phase)).map(figure)}`;
};

/** A completed order as a page for its client. It holds no comments and no coordinates. */
export const serviceReport = (facts) => {
  const { t, format, company, order, client, site, crew } = facts;
  const moment = (at) => `${format.date(at)}, ${format.time(at)}`;
  const length = timeOnSiteOf(order);
  return markup`<!doctype html>
    <html lang="${t('locale')}"><head><meta charset="utf-8"><title>${t('report.title')}</title><style>${styles}</style></head><body>
    <header><strong>${company.name}</strong><span>${t('report.title')}${order.number && ` · #${order.number}`}</span></header>
    <h1>${order.title}</h1>
    <p class="done">✓ ${t('report.completedOn', { day: format.date(order.completed_at) })}</p>
    <dl>${[
      fact(t('directory:client'), client?.name),
      fact(t('directory:site'), site?.name, site?.address),
      fact(t('crew'), crew.join(', ')),
      fact(t('startedAt'), moment(order.started_at)),
      fact(t('completedAt'), moment(order.completed_at)),
      fact(t('report.timeOnSite'), length !== null && format.length(length)),
    ]}</dl>
    ${checklistPart(facts)}
    ${photosPart(facts)}
    </body></html>`.text;
};
