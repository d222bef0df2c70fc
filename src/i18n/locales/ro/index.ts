import { account } from './account';
import { ageChecks } from './ageChecks';
import { ageVerifications } from './ageVerifications';
import { auth } from './auth';
import { cards } from './cards';
import { common } from './common';
import { dashboard } from './dashboard';
import { device } from './device';
import { discover } from './discover';
import { happyHours } from './happyHours';
import { history } from './history';
import { home } from './home';
import { kegs } from './kegs';
import { manage } from './manage';
import { navigation } from './navigation';
import { people } from './people';
import { products } from './products';
import { reports } from './reports';
import { scan } from './scan';
import { sessions } from './sessions';
import { stations } from './stations';
import { venueSettings } from './venueSettings';
import { venueSwitcher } from './venueSwitcher';
import { virtualCard } from './virtualCard';
import { wallet } from './wallet';

export const ro = {
  account,
  ageChecks,
  ageVerifications,
  auth,
  cards,
  common,
  dashboard,
  device,
  discover,
  happyHours,
  history,
  home,
  kegs,
  manage,
  navigation,
  people,
  products,
  reports,
  scan,
  sessions,
  stations,
  venueSettings,
  venueSwitcher,
  virtualCard,
  wallet,
};
