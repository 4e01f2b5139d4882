import { ChainReport } from '../screens/reports/ChainReport';
import { InvoiceDetail } from '../screens/shop/InvoiceDetail';
import { MemberDetail } from '../screens/shop/MemberDetail';
import { ShiftSummary } from '../screens/shop/ShiftSummary';
import { ShopTabs } from '../screens/shop/ShopTabs';
import { StaffActivities } from '../screens/shop/StaffActivities';
import { TableDetail } from '../screens/shop/TableDetail';

export const shopScreens = {
  Shop: ShopTabs,
  TableDetail,
  InvoiceDetail,
  StaffActivities,
  ShiftSummary,
  MemberDetail,
  ChainReport,
};
