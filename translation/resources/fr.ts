import common from './fr/common.json';
import accounts from './fr/accounts.json';
import backOffice from './fr/backOffice.json';
import billing from './fr/billing.json';
import booking from './fr/booking.json';
import clients from './fr/clients.json';
import insights from './fr/insights.json';
import notifications from './fr/notifications.json';
import planning from './fr/planning.json';
import sepa from './fr/sepa.json';
import shop from './fr/shop.json';

export const fr = {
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
