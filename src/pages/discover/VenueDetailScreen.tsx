import { Screen } from '../../components/Screen';

export const VenueDetailScreen = () => <Screen title="VenueDetail" />;
