import CheckInScreen from '../../screens/CheckIn/CheckInScreen';
import ScanConflictsScreen from '../../screens/CheckIn/ScanConflictsScreen';
import AgendaScreen from '../../screens/Convention/AgendaScreen';
import ConventionScreen from '../../screens/Convention/ConventionScreen';
import MyTicketScreen from '../../screens/Convention/MyTicketScreen';
import PaymentScreen from '../../screens/Convention/PaymentScreen';
import AgendaItemEditorScreen from '../../screens/ConventionAdmin/AgendaItemEditorScreen';
import CheckInStaffScreen from '../../screens/ConventionAdmin/CheckInStaffScreen';
import ConventionEditorScreen from '../../screens/ConventionAdmin/ConventionEditorScreen';
import ConventionListScreen from '../../screens/ConventionAdmin/ConventionListScreen';
import ManageConventionScreen from '../../screens/ConventionAdmin/ManageConventionScreen';
import RegistrationsScreen from '../../screens/ConventionAdmin/RegistrationsScreen';
import SellTicketScreen from '../../screens/ConventionAdmin/SellTicketScreen';
import TicketTypeEditorScreen from '../../screens/ConventionAdmin/TicketTypeEditorScreen';
import { ACCESS } from '../access';

const OFFICER_ROUTES = [
  {
    name: 'ConventionList',
    component: ConventionListScreen,
    path: 'conventions',
  },
  {
    name: 'ConventionEditor',
    component: ConventionEditorScreen,
    path: 'convention/edit',
  },
  {
    name: 'ManageConvention',
    component: ManageConventionScreen,
    path: 'conventions/:conventionId',
  },
  {
    name: 'TicketTypeEditor',
    component: TicketTypeEditorScreen,
    path: 'conventions/:conventionId/ticket-type',
  },
  {
    name: 'AgendaItemEditor',
    component: AgendaItemEditorScreen,
    path: 'conventions/:conventionId/agenda-item',
  },
  {
    name: 'Registrations',
    component: RegistrationsScreen,
    path: 'conventions/:conventionId/registrations',
  },
  {
    name: 'SellTicket',
    component: SellTicketScreen,
    path: 'conventions/:conventionId/sell',
  },
  {
    name: 'CheckInStaff',
    component: CheckInStaffScreen,
    path: 'conventions/:conventionId/staff',
  },
];

export const CONVENTION_ROUTES = [
  { name: 'Convention', component: ConventionScreen, path: 'convention' },
  { name: 'Agenda', component: AgendaScreen, path: 'convention/agenda' },
  {
    name: 'ConventionPayment',
    component: PaymentScreen,
    path: 'convention/payment',
  },
  { name: 'MyTicket', component: MyTicketScreen, path: 'ticket' },
  { name: 'CheckIn', component: CheckInScreen, path: 'check-in' },
  {
    name: 'ScanConflicts',
    component: ScanConflictsScreen,
    path: 'conventions/:conventionId/conflicts',
  },
  ...OFFICER_ROUTES.map((route) => ({ ...route, access: ACCESS.stateOfficer })),
];
