import { Screen } from '../../components/Screen';

export const VenueSettingsScreen = () => <Screen title="VenueSettings" />;
