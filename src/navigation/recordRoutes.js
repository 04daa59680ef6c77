import { ENTITY_TYPES } from '#domain/notifications/links';
import { idOf, kindNameOf, rootOf } from '#domain/records/paths';

export const SCREENS = {
  tickets: { detail: 'Ticket', form: 'TicketForm' },
  workOrders: { detail: 'Order', form: 'OrderForm' },
  inspections: { detail: 'Inspection' },
  series: { detail: 'Series', form: 'SeriesForm', createForm: 'OrderForm' },
  scopeTemplates: { detail: 'Templates', form: 'TemplateForm' },
  supplyItems: { detail: 'SupplyItems', form: 'SupplyItemForm' },
  absences: { detail: 'Absences', form: 'AbsenceForm' },
  closures: { detail: 'Closures', form: 'ClosureForm' },
  days: { detail: 'Week' },
  tasks: { detail: 'TaskForm', form: 'TaskForm' },
  rfps: { detail: 'Rfp', form: 'RfpForm' },
  bids: { form: 'BidForm' },
  clients: { detail: 'Client', form: 'ClientForm' },
  sites: { detail: 'Site', form: 'SiteForm' },
  guides: { detail: 'Guide' },
  files: { detail: 'File', form: 'FileForm' },
  profiles: { detail: 'Settings', form: 'ProfileForm' },
  notificationSettings: { detail: 'Settings' },
  concerns: { detail: 'Concern' },
  deletionRequests: { detail: 'Employee' },
  notifications: { detail: 'Notifications' },
};

/** The arguments to `navigate` that open the record which a path belongs to. */
export const detailRouteOf = (path) => [
  SCREENS[kindNameOf(rootOf(path))].detail,
  { id: idOf(rootOf(path)) },
];

export const linkedPathOf = ({ entity_type, entity_id }) =>
  `${Object.keys(ENTITY_TYPES).find((kind) => ENTITY_TYPES[kind] === entity_type)}/${entity_id}`;

/** The form that can show a notice's input again, or null if the input came from no form. */
export const formRouteOf = ({ id, operations: [{ type, action, path }] }) => {
  const screens = SCREENS[kindNameOf(path)] ?? {};
  const form = (type === 'create' && screens.createForm) || screens.form;
  if (!form || (type !== 'create' && !action?.startsWith('edit'))) return null;
  const parent = path === rootOf(path) ? {} : { rfpId: idOf(rootOf(path)) };
  return [form, { notice: id, ...parent, ...(type !== 'create' && { id: idOf(path) }) }];
};
