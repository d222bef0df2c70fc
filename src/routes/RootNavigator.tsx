import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext } from 'react';

import { useOptionalMembership } from '../hooks/useMembership';
import { ProfileContext } from '../hooks/useProfile';
import { DeleteAccountScreen } from '../pages/account/DeleteAccountScreen';
import { EditNameScreen } from '../pages/account/EditNameScreen';
import { PrivacyScreen } from '../pages/account/PrivacyScreen';
import { SettingsScreen } from '../pages/account/SettingsScreen';
import { AgeChecksScreen } from '../pages/ageChecks/AgeChecksScreen';
import { RequestVerificationScreen } from '../pages/ageChecks/RequestVerificationScreen';
import { AgeVerificationDetailScreen } from '../pages/ageVerifications/AgeVerificationDetailScreen';
import { AgeVerificationsScreen } from '../pages/ageVerifications/AgeVerificationsScreen';
import { CardAgeCheckScreen } from '../pages/ageVerifications/CardAgeCheckScreen';
import { CodeEntryScreen } from '../pages/auth/CodeEntryScreen';
import { NamePromptScreen } from '../pages/auth/NamePromptScreen';
import { SignInScreen } from '../pages/auth/SignInScreen';
import { CardBatchesScreen } from '../pages/cards/CardBatchesScreen';
import { CardDetailScreen } from '../pages/cards/CardDetailScreen';
import { IssueCardsScreen } from '../pages/cards/IssueCardsScreen';
import { SelectCardScreen } from '../pages/cards/SelectCardScreen';
import { ServiceCardsScreen } from '../pages/cards/ServiceCardsScreen';
import { VenueDetailScreen } from '../pages/discover/VenueDetailScreen';
import { HappyHourFormScreen } from '../pages/happyHours/HappyHourFormScreen';
import { HappyHoursScreen } from '../pages/happyHours/HappyHoursScreen';
import { HistorySessionScreen } from '../pages/history/HistorySessionScreen';
import { KegDetailScreen } from '../pages/kegs/KegDetailScreen';
import { KegFormScreen } from '../pages/kegs/KegFormScreen';
import { KegsScreen } from '../pages/kegs/KegsScreen';
import { InvitePersonScreen } from '../pages/people/InvitePersonScreen';
import { PeopleScreen } from '../pages/people/PeopleScreen';
import { ProductFormScreen } from '../pages/products/ProductFormScreen';
import { ProductsScreen } from '../pages/products/ProductsScreen';
import { AuditLogScreen } from '../pages/reports/AuditLogScreen';
import { ReportsScreen } from '../pages/reports/ReportsScreen';
import { ServicePoursScreen } from '../pages/sessions/ServicePoursScreen';
import { SessionDetailScreen } from '../pages/sessions/SessionDetailScreen';
import { SessionsScreen } from '../pages/sessions/SessionsScreen';
import { UnbilledPoursScreen } from '../pages/sessions/UnbilledPoursScreen';
import { StationDetailScreen } from '../pages/stations/StationDetailScreen';
import { StationFormScreen } from '../pages/stations/StationFormScreen';
import { StationsScreen } from '../pages/stations/StationsScreen';
import { VenueSettingsScreen } from '../pages/venueSettings/VenueSettingsScreen';
import { VenueSwitcherScreen } from '../pages/venueSwitcher/VenueSwitcherScreen';
import { LinkCardScreen } from '../pages/wallet/LinkCardScreen';
import { MyCardScreen } from '../pages/wallet/MyCardScreen';
import { MyCardsScreen } from '../pages/wallet/MyCardsScreen';
import type { RootStackParamList } from './paramLists';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
    <Stack.Screen name="CodeEntry" getComponent={() => CodeEntryScreen} />
    <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
  </>
);

const signedInScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="EditName" getComponent={() => EditNameScreen} />
    <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
    <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
    <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
    <Stack.Screen name="VenueSwitcher" getComponent={() => VenueSwitcherScreen} />
    <Stack.Screen name="MyCards" getComponent={() => MyCardsScreen} />
    <Stack.Screen name="MyCard" getComponent={() => MyCardScreen} />
    <Stack.Screen name="LinkCard" getComponent={() => LinkCardScreen} />
    <Stack.Screen name="HistorySession" getComponent={() => HistorySessionScreen} />
    <Stack.Screen name="VenueDetail" getComponent={() => VenueDetailScreen} />
    <Stack.Screen name="AgeChecks" getComponent={() => AgeChecksScreen} />
    <Stack.Screen name="RequestVerification" getComponent={() => RequestVerificationScreen} />
  </>
);

const staffScreens = (
  <>
    <Stack.Screen name="Sessions" getComponent={() => SessionsScreen} />
    <Stack.Screen name="SessionDetail" getComponent={() => SessionDetailScreen} />
    <Stack.Screen name="UnbilledPours" getComponent={() => UnbilledPoursScreen} />
    <Stack.Screen name="CardDetail" getComponent={() => CardDetailScreen} />
    <Stack.Screen name="IssueCards" getComponent={() => IssueCardsScreen} />
    <Stack.Screen name="SelectCard" getComponent={() => SelectCardScreen} />
    <Stack.Screen name="AgeVerifications" getComponent={() => AgeVerificationsScreen} />
    <Stack.Screen name="AgeVerificationDetail" getComponent={() => AgeVerificationDetailScreen} />
    <Stack.Screen name="CardAgeCheck" getComponent={() => CardAgeCheckScreen} />
  </>
);

const managerScreens = (
  <>
    <Stack.Screen name="ServicePours" getComponent={() => ServicePoursScreen} />
    <Stack.Screen name="ServiceCards" getComponent={() => ServiceCardsScreen} />
    <Stack.Screen name="CardBatches" getComponent={() => CardBatchesScreen} />
    <Stack.Screen name="People" getComponent={() => PeopleScreen} />
    <Stack.Screen name="InvitePerson" getComponent={() => InvitePersonScreen} />
    <Stack.Screen name="Products" getComponent={() => ProductsScreen} />
    <Stack.Screen name="ProductForm" getComponent={() => ProductFormScreen} />
    <Stack.Screen name="Kegs" getComponent={() => KegsScreen} />
    <Stack.Screen name="KegForm" getComponent={() => KegFormScreen} />
    <Stack.Screen name="KegDetail" getComponent={() => KegDetailScreen} />
    <Stack.Screen name="Stations" getComponent={() => StationsScreen} />
    <Stack.Screen name="StationForm" getComponent={() => StationFormScreen} />
    <Stack.Screen name="StationDetail" getComponent={() => StationDetailScreen} />
    <Stack.Screen name="HappyHours" getComponent={() => HappyHoursScreen} />
    <Stack.Screen name="HappyHourForm" getComponent={() => HappyHourFormScreen} />
    <Stack.Screen name="Reports" getComponent={() => ReportsScreen} />
    <Stack.Screen name="AuditLog" getComponent={() => AuditLogScreen} />
    <Stack.Screen name="VenueSettings" getComponent={() => VenueSettingsScreen} />
  </>
);

/** Registers only the screens that the user may open. An open screen closes when it is removed. */
export function RootNavigator() {
  const profile = useContext(ProfileContext);
  const membership = useOptionalMembership();

  function renderScreens() {
    if (!profile) return signedOutScreens;
    if (profile.namePromptPending) {
      return <Stack.Screen name="NamePrompt" getComponent={() => NamePromptScreen} />;
    }
    return (
      <>
        {signedInScreens}
        {membership && staffScreens}
        {membership?.role === 'manager' && managerScreens}
      </>
    );
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {/* A new key discards the history, so nothing of another user or venue stays open. */}
      <Stack.Group navigationKey={`${profile?.id}:${membership?.venue.id}`}>
        {renderScreens()}
      </Stack.Group>
    </Stack.Navigator>
  );
}
