import { isAdmin, isDeskStaff, isManager } from '#domain/people/roles';
import { PrivacyScreen } from '#screens/App/Account/PrivacyScreen';
import { ProfileFormScreen } from '#screens/App/Account/ProfileFormScreen';
import { ProfileScreen } from '#screens/App/Account/ProfileScreen';
import { SettingsScreen } from '#screens/App/Account/SettingsScreen';
import { AdminScreen } from '#screens/App/Admin/AdminScreen';
import { InviteScreen } from '#screens/App/Admin/InviteScreen';
import { SignInNameScreen } from '#screens/App/Admin/SignInNameScreen';
import { StaffFormScreen } from '#screens/App/Admin/StaffFormScreen';
import { BoardScreen } from '#screens/App/Board/BoardScreen';
import { ClientFormScreen } from '#screens/App/Clients/ClientFormScreen';
import { ClientReportScreen } from '#screens/App/Clients/ClientReportScreen';
import { ClientScreen } from '#screens/App/Clients/ClientScreen';
import { ClientsScreen } from '#screens/App/Clients/ClientsScreen';
import { ContactFormScreen } from '#screens/App/Clients/ContactFormScreen';
import { SiteFormScreen } from '#screens/App/Clients/SiteFormScreen';
import { EmployeeScreen } from '#screens/App/Employees/EmployeeScreen';
import { EmployeesScreen } from '#screens/App/Employees/EmployeesScreen';
import { FileFormScreen } from '#screens/App/Files/FileFormScreen';
import { FileListScreen } from '#screens/App/Files/FileListScreen';
import { FilePreviewScreen } from '#screens/App/Files/FilePreviewScreen';
import { FileScreen } from '#screens/App/Files/FileScreen';
import { FilesScreen } from '#screens/App/Files/FilesScreen';
import { KeptFilesScreen } from '#screens/App/Files/KeptFilesScreen';
import { RfpFoldersScreen } from '#screens/App/Files/RfpFoldersScreen';
import { StaffFilesScreen } from '#screens/App/Files/StaffFilesScreen';
import { BuildingsScreen } from '#screens/App/Hours/BuildingsScreen';
import { ExportsScreen } from '#screens/App/Hours/ExportsScreen';
import { HoursScreen } from '#screens/App/Hours/HoursScreen';
import { HoursSettingsScreen } from '#screens/App/Hours/HoursSettingsScreen';
import { PersonHoursScreen } from '#screens/App/Hours/PersonHoursScreen';
import { ConcernScreen, MyHoursScreen } from '#screens/App/Hours/WeekScreen';
import { ClientImportScreen, StaffImportScreen } from '#screens/App/Import/ImportScreen';
import { InspectionFormScreen } from '#screens/App/Inspections/InspectionFormScreen';
import { InspectionScreen } from '#screens/App/Inspections/InspectionScreen';
import { InspectionsScreen } from '#screens/App/Inspections/InspectionsScreen';
import { AllPhotosScreen } from '#screens/App/Jobs/AllPhotosScreen';
import { PhotoScreen } from '#screens/App/Jobs/PhotoScreen';
import { JoiningScreen } from '#screens/App/Joining/JoiningScreen';
import { NotificationsScreen } from '#screens/App/Notifications/NotificationsScreen';
import { ProblemFormScreen, SuppliesFormScreen } from '#screens/App/Reporting/ReportScreens';
import { BidFormScreen } from '#screens/App/Rfps/BidFormScreen';
import { RfpFormScreen } from '#screens/App/Rfps/RfpFormScreen';
import { RfpScreen } from '#screens/App/Rfps/RfpScreen';
import { RfpsScreen } from '#screens/App/Rfps/RfpsScreen';
import { SignatureFormScreen } from '#screens/App/Signatures/SignatureFormScreen';
import { GuideFormScreen } from '#screens/App/Sites/GuideFormScreen';
import { GuidePhotoFormScreen } from '#screens/App/Sites/GuidePhotoFormScreen';
import { GuidePhotoScreen } from '#screens/App/Sites/GuidePhotoScreen';
import { GuideScreen } from '#screens/App/Sites/GuideScreen';
import { SiteScreen } from '#screens/App/Sites/SiteScreen';
import { AbsenceFormScreen } from '#screens/App/Schedule/AbsenceFormScreen';
import { AbsencesScreen } from '#screens/App/Schedule/AbsencesScreen';
import { ClosureFormScreen } from '#screens/App/Schedule/ClosureFormScreen';
import { ClosuresScreen } from '#screens/App/Schedule/ClosuresScreen';
import { RepeatingJobsScreen } from '#screens/App/Schedule/RepeatingJobsScreen';
import { SeriesCopyScreen } from '#screens/App/Schedule/SeriesCopyScreen';
import { SeriesFormScreen } from '#screens/App/Schedule/SeriesFormScreen';
import { SeriesScreen } from '#screens/App/Schedule/SeriesScreen';
import { SeriesEndScreen, SeriesPauseScreen } from '#screens/App/Schedule/SeriesStopScreens';
import { ScopeScreen } from '#screens/App/Scope/ScopeScreen';
import { TemplateFormScreen, TemplatesScreen } from '#screens/App/Scope/TemplatesScreen';
import { SuppliesScreen } from '#screens/App/Supplies/SuppliesScreen';
import { SupplyItemFormScreen, SupplyItemsScreen } from '#screens/App/Supplies/SupplyItemsScreen';
import { TaskFormScreen } from '#screens/App/Tasks/TaskFormScreen';
import { TasksScreen } from '#screens/App/Tasks/TasksScreen';
import { TicketFormScreen } from '#screens/App/Tickets/TicketFormScreen';
import { TicketScreen } from '#screens/App/Tickets/TicketScreen';
import { TicketsScreen } from '#screens/App/Tickets/TicketsScreen';
import { WaitingScreen } from '#screens/App/Waiting/WaitingScreen';
import { WeekScreen } from '#screens/App/Week/WeekScreen';
import { OrderFormScreen } from '#screens/App/WorkOrders/OrderFormScreen';
import { OrderScreen } from '#screens/App/WorkOrders/OrderScreen';
import { OrdersScreen } from '#screens/App/WorkOrders/OrdersScreen';
import { VisitFormScreen } from '#screens/App/WorkOrders/VisitFormScreen';
import { CodeScreen } from '#screens/Auth/CodeScreen';
import { ForgotPasswordScreen } from '#screens/Auth/ForgotPasswordScreen';
import { JoinScreen } from '#screens/Auth/JoinScreen';
import { SignInScreen } from '#screens/Auth/SignInScreen';
import { TabsNavigator } from './TabsNavigator.jsx';

const route = (name, component, path, rest) => ({ name, component, path, ...rest });
const desk = { openTo: isDeskStaff };
const managers = { openTo: isManager };
const admins = { openTo: isAdmin };

export const SIGNED_OUT_ROUTES = [
  route('SignIn', SignInScreen, 'sign-in'),
  route('ForgotPassword', ForgotPasswordScreen, 'forgot-password'),
  route('Code', CodeScreen, 'code'),
  route('Join', JoinScreen, 'join'),
];

// The first is where a session starts. A tab's list is here again, to be opened already filtered.
export const SIGNED_IN_ROUTES = [
  route('Tabs', TabsNavigator, '', {
    screens: { Home: '', Tickets: 'tickets', Orders: 'work-orders', Tasks: 'tasks', More: 'more' },
  }),
  route('FoundTickets', TicketsScreen, 'find/tickets'),
  route('Ticket', TicketScreen, 'tickets/:id'),
  route('TicketForm', TicketFormScreen, 'edit/ticket/:id?'),
  route('FoundOrders', OrdersScreen, 'find/work-orders'),
  route('Order', OrderScreen, 'work-orders/:id', {
    screens: { Details: 'details', Checklist: 'checklist', Photos: 'photos', Activity: 'activity' },
  }),
  route('OrderForm', OrderFormScreen, 'edit/work-order/:id?'),
  route('Board', BoardScreen, 'board', managers),
  route('Week', WeekScreen, 'week/:id?'),
  route('ProblemForm', ProblemFormScreen, 'report/problem/:id'),
  route('SuppliesForm', SuppliesFormScreen, 'report/supplies/:id'),
  route('Supplies', SuppliesScreen, 'supplies', desk),
  route('SupplyItems', SupplyItemsScreen, 'supply-list', desk),
  route('SupplyItemForm', SupplyItemFormScreen, 'edit/supply/:id?', desk),
  route('VisitForm', VisitFormScreen, 'edit/time/:id/:visit?', managers),
  route('AllPhotos', AllPhotosScreen, 'photos/:jobs(tickets|workOrders)/:jobId'),
  route('Photo', PhotoScreen, 'photos/:jobs(tickets|workOrders|inspections)/:jobId/:id'),
  route('SignatureForm', SignatureFormScreen, 'edit/signature/:id'),
  route('Inspections', InspectionsScreen, 'inspections', desk),
  route('Inspection', InspectionScreen, 'inspections/:id'),
  route('InspectionForm', InspectionFormScreen, 'edit/inspection/:site', desk),
  route('RepeatingJobs', RepeatingJobsScreen, 'repeating-jobs', desk),
  route('Series', SeriesScreen, 'repeating-jobs/:id', desk),
  route('SeriesForm', SeriesFormScreen, 'edit/repeating-job/:id', managers),
  route('SeriesPause', SeriesPauseScreen, 'repeating-jobs/:id/pause', managers),
  route('SeriesEnd', SeriesEndScreen, 'repeating-jobs/:id/end', managers),
  route('SeriesCopy', SeriesCopyScreen, 'repeating-jobs/:id/copy', managers),
  route('Scope', ScopeScreen, 'repeating-jobs/:id/scope', desk),
  route('Templates', TemplatesScreen, 'templates', desk),
  route('TemplateForm', TemplateFormScreen, 'edit/template/:id?', desk),
  route('Absences', AbsencesScreen, 'absences', desk),
  route('AbsenceForm', AbsenceFormScreen, 'edit/absence/:id?', managers),
  route('Closures', ClosuresScreen, 'closures', desk),
  route('ClosureForm', ClosureFormScreen, 'edit/closure', managers),
  route('FoundTasks', TasksScreen, 'find/tasks'),
  route('TaskForm', TaskFormScreen, 'edit/task/:id?'),
  route('Rfps', RfpsScreen, 'rfps', desk),
  route('Rfp', RfpScreen, 'rfps/:id', desk),
  route('RfpForm', RfpFormScreen, 'edit/rfp/:id?', desk),
  route('BidForm', BidFormScreen, 'edit/bid/:rfpId/:id?', desk),
  route('Clients', ClientsScreen, 'clients'),
  route('Client', ClientScreen, 'clients/:id'),
  route('ClientReport', ClientReportScreen, 'clients/:id/report', desk),
  route('ClientForm', ClientFormScreen, 'edit/client/:id?', desk),
  route('ContactForm', ContactFormScreen, 'edit/contact/:id/:index?', desk),
  route('Site', SiteScreen, 'sites/:id'),
  route('SiteForm', SiteFormScreen, 'edit/site/:id?', desk),
  route('Guide', GuideScreen, 'guides/:id'),
  route('GuideForm', GuideFormScreen, 'edit/guide/:id', desk),
  route('GuidePhoto', GuidePhotoScreen, 'guides/:id/:photo'),
  route('GuidePhotoForm', GuidePhotoFormScreen, 'edit/guide/:id/:photo', desk),
  route('Employees', EmployeesScreen, 'employees'),
  route('Employee', EmployeeScreen, 'employees/:id'),
  route('Files', FilesScreen, 'files'),
  route('FoundFiles', FileListScreen, 'find/files'),
  route('RfpFolders', RfpFoldersScreen, 'rfp-folders', desk),
  route('StaffFiles', StaffFilesScreen, 'staff-certificates', desk),
  route('KeptFiles', KeptFilesScreen, 'offline-files'),
  route('File', FileScreen, 'files/:id'),
  route('FilePreview', FilePreviewScreen, 'files/:id/preview'),
  route('FileForm', FileFormScreen, 'edit/file/:id?'),
  route('MyHours', MyHoursScreen, 'my-hours'),
  route('Concern', ConcernScreen, 'wrong-hours/:id'),
  route('Hours', HoursScreen, 'hours', desk),
  route('PersonHours', PersonHoursScreen, 'hours/:id', desk),
  route('Buildings', BuildingsScreen, 'visits-by-building', desk),
  route('Exports', ExportsScreen, 'exports', desk),
  route('HoursSettings', HoursSettingsScreen, 'edit/workweek', admins),
  route('Notifications', NotificationsScreen, 'notifications'),
  route('Waiting', WaitingScreen, 'waiting'),
  route('Profile', ProfileScreen, 'profile'),
  route('ProfileForm', ProfileFormScreen, 'edit/profile'),
  route('Settings', SettingsScreen, 'settings'),
  route('Privacy', PrivacyScreen, 'privacy'),
  route('Admin', AdminScreen, 'admin', admins),
  route('Invite', InviteScreen, 'admin/invite', admins),
  route('ClientImport', ClientImportScreen, 'import/clients', desk),
  route('StaffImport', StaffImportScreen, 'import/staff', admins),
  route('StaffForm', StaffFormScreen, 'edit/employee/:id', admins),
  route('SignInName', SignInNameScreen, 'edit/sign-in/:id', admins),
  route('Joining', JoiningScreen, 'not-joined', managers),
];

export const linking = {
  prefixes: ['brightshift://'],
  config: {
    initialRouteName: 'Tabs',
    screens: Object.fromEntries(
      [...SIGNED_IN_ROUTES, ...SIGNED_OUT_ROUTES].map(({ name, path, screens }) => [
        name,
        { path, screens },
      ]),
    ),
  },
};
