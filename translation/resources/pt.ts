import common from './pt/common.json';
import accounts from './pt/accounts.json';
import backOffice from './pt/backOffice.json';
import billing from './pt/billing.json';
import booking from './pt/booking.json';
import clients from './pt/clients.json';
import insights from './pt/insights.json';
import notifications from './pt/notifications.json';
import planning from './pt/planning.json';
import sepa from './pt/sepa.json';
import shop from './pt/shop.json';

export const pt = {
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
