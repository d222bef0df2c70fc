import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Home: undefined;
  VirtualCard: undefined;
  History: undefined;
  Discover: undefined;
  Dashboard: undefined;
  Scan: undefined;
  Cards: undefined;
  Manage: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  CodeEntry: { email: string };
  NamePrompt: undefined;
  Privacy: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EditName: undefined;
  Settings: undefined;
  DeleteAccount: undefined;
  VenueSwitcher: undefined;
  MyCards: undefined;
  MyCard: { cardId: string };
  LinkCard: undefined;
  HistorySession: { sessionId: string };
  VenueDetail: { venueId: string };
  AgeChecks: undefined;
  RequestVerification: { venueId: string };

  Sessions: undefined;
  SessionDetail: { sessionId: string };
  UnbilledPours: undefined;
  CardDetail: { cardId: string };
  IssueCards: { tagUid?: string } | undefined;
  SelectCard:
    | { purpose: 'transfer' | 'replace' | 'linkCustomer'; cardId: string }
    | { purpose: 'attachTag'; tagUid: string }
    | { purpose: 'openSession' };
  AgeVerifications: undefined;
  AgeVerificationDetail: { verificationId: string };
  CardAgeCheck: { cardId: string };

  ServicePours: undefined;
  ServiceCards: undefined;
  CardBatches: undefined;
  People: { tab?: 'staff' | 'invitations' | 'users' } | undefined;
  InvitePerson: { email: string } | undefined;
  Products: undefined;
  ProductForm: { productId?: string } | undefined;
  Kegs: undefined;
  KegForm: undefined;
  KegDetail: { kegId: string };
  Stations: undefined;
  StationForm: undefined;
  StationDetail: { stationId: string; tapId?: string };
  HappyHours: undefined;
  HappyHourForm: { happyHourId?: string } | undefined;
  Reports: undefined;
  AuditLog: undefined;
  VenueSettings: undefined;
};

// Pages get these types through `useAppNavigation`, without importing from this directory.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
