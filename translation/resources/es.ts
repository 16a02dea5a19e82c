import common from './es/common.json';
import accounts from './es/accounts.json';
import backOffice from './es/backOffice.json';
import billing from './es/billing.json';
import booking from './es/booking.json';
import clients from './es/clients.json';
import insights from './es/insights.json';
import notifications from './es/notifications.json';
import planning from './es/planning.json';
import sepa from './es/sepa.json';
import shop from './es/shop.json';

export const es = {
  common,
  accounts,
  backOffice,
  billing,
  booking,
  clients,
  insights,
  notifications,
  planning,
  sepa,
  shop,
};
