import ApplyAgainScreen from '../../screens/Account/ApplyAgainScreen';
import ConfirmEmailScreen from '../../screens/Account/ConfirmEmailScreen';
import EditProfileScreen from '../../screens/Account/EditProfileScreen';
import PendingScreen from '../../screens/Account/PendingScreen';
import RejectedScreen from '../../screens/Account/RejectedScreen';
import SuspendedScreen from '../../screens/Account/SuspendedScreen';
import CodeOfConductScreen from '../../screens/Auth/CodeOfConductScreen';
import EmailCodeScreen from '../../screens/Auth/EmailCodeScreen';
import EmailLinkScreen from '../../screens/Auth/EmailLinkScreen';
import LinkPasswordScreen from '../../screens/Auth/LinkPasswordScreen';
import MagicLinkScreen from '../../screens/Auth/MagicLinkScreen';
import NewPasswordScreen from '../../screens/Auth/NewPasswordScreen';
import SignInScreen from '../../screens/Auth/SignInScreen';
import SignUpScreen from '../../screens/Auth/SignUpScreen';
import AboutScreen from '../../screens/Settings/AboutScreen';
import ChangeEmailScreen from '../../screens/Settings/ChangeEmailScreen';
import ChangePasswordScreen from '../../screens/Settings/ChangePasswordScreen';
import DevicesScreen from '../../screens/Settings/DevicesScreen';
import SettingsScreen from '../../screens/Settings/SettingsScreen';
import { ACCESS } from '../access';

// The start screen of each account state comes before the other screens of that state.
export const ACCOUNT_ROUTES = [
  {
    name: 'SignIn',
    component: SignInScreen,
    path: 'sign-in',
    access: ACCESS.signedOut,
  },
  {
    name: 'NewPassword',
    component: NewPasswordScreen,
    path: 'new-password',
    access: ACCESS.resettingPassword,
  },
  {
    name: 'Pending',
    component: PendingScreen,
    path: 'pending',
    access: ACCESS.pending,
  },
  {
    name: 'Rejected',
    component: RejectedScreen,
    path: 'rejected',
    access: ACCESS.rejected,
  },
  {
    name: 'Suspended',
    component: SuspendedScreen,
    path: 'suspended',
    access: ACCESS.suspended,
  },
  {
    name: 'SignUp',
    component: SignUpScreen,
    path: 'join',
    access: ACCESS.signedOut,
  },
  {
    name: 'EmailLink',
    component: EmailLinkScreen,
    path: 'email-link/:intent',
    access: ACCESS.signedOut,
  },
  {
    name: 'EmailCode',
    component: EmailCodeScreen,
    path: 'email-code/:intent',
    access: ACCESS.signedOut,
  },
  {
    name: 'MagicLink',
    component: MagicLinkScreen,
    path: 'magic/:token',
    access: ACCESS.signedOut,
  },
  {
    name: 'LinkPassword',
    component: LinkPasswordScreen,
    path: 'confirm-password',
    access: ACCESS.signedOut,
  },
  {
    name: 'CodeOfConduct',
    component: CodeOfConductScreen,
    path: 'code-of-conduct',
    access: ACCESS.anyone,
  },
  {
    name: 'ApplyAgain',
    component: ApplyAgainScreen,
    path: 'apply',
    access: ACCESS.rejected,
  },
  {
    name: 'ConfirmEmail',
    component: ConfirmEmailScreen,
    path: 'confirm-email',
    access: ACCESS.unsuspended,
  },
  {
    name: 'EditProfile',
    component: EditProfileScreen,
    path: 'me/edit',
    access: ACCESS.unsuspended,
  },
  {
    name: 'Settings',
    component: SettingsScreen,
    path: 'settings',
    access: ACCESS.unsuspended,
  },
  {
    name: 'Devices',
    component: DevicesScreen,
    path: 'settings/devices',
    access: ACCESS.unsuspended,
  },
  {
    name: 'ChangeEmail',
    component: ChangeEmailScreen,
    path: 'settings/email',
    access: ACCESS.unsuspended,
  },
  {
    name: 'ChangePassword',
    component: ChangePasswordScreen,
    path: 'settings/password',
    access: ACCESS.unsuspended,
  },
  {
    name: 'About',
    component: AboutScreen,
    path: 'settings/about',
    access: ACCESS.unsuspended,
  },
];
