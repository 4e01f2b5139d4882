import { ChangePassword } from '../screens/account/ChangePassword';
import { DeleteAccount } from '../screens/account/DeleteAccount';
import { EditName } from '../screens/account/EditName';
import { InviteManager } from '../screens/account/InviteManager';
import { LinkedShops } from '../screens/account/LinkedShops';
import { NotificationShops } from '../screens/account/NotificationShops';
import { Profile } from '../screens/account/Profile';
import { ShopNotifications } from '../screens/account/ShopNotifications';
import { Team } from '../screens/account/Team';
import { TeamMember } from '../screens/account/TeamMember';
import { ForgotPassword } from '../screens/auth/ForgotPassword';
import { Register } from '../screens/auth/Register';
import { SignIn } from '../screens/auth/SignIn';
import { AcceptInvitation } from '../screens/chain/AcceptInvitation';
import { ChainOverview } from '../screens/chain/ChainOverview';
import { LinkShop } from '../screens/chain/LinkShop';
import { ChainReport } from '../screens/reports/ChainReport';
import { InvoiceDetail } from '../screens/shop/InvoiceDetail';
import { MemberDetail } from '../screens/shop/MemberDetail';
import { ShiftSummary } from '../screens/shop/ShiftSummary';
import { ShopTabs } from '../screens/shop/ShopTabs';
import { StaffActivities } from '../screens/shop/StaffActivities';
import { TableDetail } from '../screens/shop/TableDetail';

// The first screen of each group is its initial route.
export const signedOutScreens = { SignIn, Register, ForgotPassword };

export const signedInScreens = {
  ChainOverview,
  LinkShop,
  AcceptInvitation,
  Shop: ShopTabs,
  TableDetail,
  InvoiceDetail,
  StaffActivities,
  ShiftSummary,
  MemberDetail,
  ChainReport,
  Profile,
  EditName,
  ChangePassword,
  DeleteAccount,
  NotificationShops,
  ShopNotifications,
  Team,
  TeamMember,
  InviteManager,
  LinkedShops,
};
