import common from './en/common.json';
import accounts from './en/accounts.json';
import backOffice from './en/backOffice.json';
import billing from './en/billing.json';
import booking from './en/booking.json';
import clients from './en/clients.json';
import insights from './en/insights.json';
import notifications from './en/notifications.json';
import planning from './en/planning.json';
import sepa from './en/sepa.json';
import shop from './en/shop.json';

export const en = {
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
