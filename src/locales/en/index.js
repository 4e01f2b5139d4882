import common from './common.json';
import status from './status.json';
import connection from './connection.json';
import errors from './errors.json';
import validation from './validation.json';
import auth from './auth.json';
import link from './link.json';
import chain from './chain.json';
import profile from './profile.json';
import photo from './photo.json';
import notifications from './notifications.json';
import team from './team.json';
import shop from './shop.json';
import tables from './tables.json';
import sales from './sales.json';
import invoice from './invoice.json';
import activities from './activities.json';
import shift from './shift.json';
import inventory from './inventory.json';
import members from './members.json';
import reports from './reports.json';

export default {
  team,
  notifications,
  photo,
  profile,
  chain,
  link,
  auth,
  validation,
  errors,
  connection,
  status,
  common,
  shop,
  tables,
  sales,
  invoice,
  activities,
  shift,
  inventory,
  members,
  reports,
};
