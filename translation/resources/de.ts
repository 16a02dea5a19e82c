import common from './de/common.json';
import accounts from './de/accounts.json';
import backOffice from './de/backOffice.json';
import billing from './de/billing.json';
import booking from './de/booking.json';
import clients from './de/clients.json';
import insights from './de/insights.json';
import notifications from './de/notifications.json';
import planning from './de/planning.json';
import sepa from './de/sepa.json';
import shop from './de/shop.json';

export const de = {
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
