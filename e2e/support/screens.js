/** Every screen of the demo company, by who sees it and its link. */
export const SCREENS = {
  maria: {
    home: '/',
    tickets: '/tickets',
    ticket: '/tickets/leak',
    'ticket-hidden': '/tickets/salt',
    'work-orders': '/work-orders',
    order: '/work-orders/harbor-tonight/details',
    'order-checklist': '/work-orders/harbor-tonight/checklist',
    'order-photos': '/work-orders/harbor-tonight/photos',
    'order-activity': '/work-orders/harbor-tonight/activity',
    'site-field': '/sites/harbor-tower',
    guide: '/guides/harbor-tower',
    'guide-photo': '/guides/harbor-tower/panel',
    'guide-closed': '/guides/calumet-depot',
    'call-out-form': '/edit/work-order',
    tasks: '/tasks',
    'task-form': '/edit/task',
    notifications: '/notifications',
    waiting: '/waiting',
    profile: '/profile',
    'profile-form': '/edit/profile',
    settings: '/settings',
    privacy: '/privacy',
  },
  alex: {
    'home-admin': '/',
    more: '/more',
    'ticket-form': '/edit/ticket',
    'ticket-resolved': '/tickets/recycling',
    'tickets-no-match': '/find/tickets?status=on_hold&client=harbor',
    'work-orders-all': '/work-orders',
    'order-form': '/edit/work-order/overnight',
    'order-completed': '/work-orders/harbor-past/details',
    'order-flagged': '/work-orders/school/details',
    'time-form': '/edit/time/school',
    'order-under-way': '/work-orders/gym/photos',
    'all-photos': '/photos/workOrders/harbor-past',
    photo: '/photos/workOrders/harbor-past/office-after',
    rfps: '/rfps',
    rfp: '/rfps/hotel',
    'rfp-form': '/edit/rfp/library',
    'bid-form': '/edit/bid/summer/summer-0',
    clients: '/clients',
    client: '/clients/harbor',
    'client-form': '/edit/client/harbor',
    'contact-form': '/edit/contact/harbor/0',
    site: '/sites/harbor-tower',
    'guide-desk': '/guides/harbor-tower',
    'guide-blank': '/guides/harbor-annex',
    'guide-form': '/edit/guide/harbor-tower',
    'guide-photo-form': '/edit/guide/harbor-tower/door',
    'site-form': '/edit/site/harbor-tower',
    employees: '/employees',
    employee: '/employees/carl',
    files: '/files',
    folder: '/find/files?folder=company',
    'rfp-folders': '/rfp-folders',
    'staff-certificates': '/staff-certificates',
    'staff-certificate': '/files/jose-training-0',
    'offline-files': '/offline-files',
    file: '/files/liability',
    'file-preview': '/files/liability/preview',
    'file-form': '/edit/file',
    admin: '/admin',
    invite: '/admin/invite',
    'order-from-ticket': '/work-orders/law/details',
    'order-missed': '/work-orders/annex/details',
    'import-clients': '/import/clients',
    'import-staff': '/import/staff',
    'staff-form': '/edit/employee/tasha',
    'sign-in-name': '/edit/sign-in/rosa',
    'employee-not-joined': '/employees/rosa',
    'not-joined': '/not-joined',
  },
};

export const SIGNED_OUT_SCREENS = {
  'sign-in': '/sign-in',
  'forgot-password': '/forgot-password',
  code: '/code',
  join: '/join',
};

export const demoLogin = (id) => ({ email: `${id}@lakeshore.example` });

export const untilLoaded = async ({ page }) => {
  await page.getByRole('heading').first().waitFor();
  await page
    .getByRole('progressbar', { name: /^(Loading|Cargando|Downloading|Descargando)$/ })
    .first()
    .waitFor({ state: 'hidden' });
};
