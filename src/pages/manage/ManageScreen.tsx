import { Screen } from '../../components/Screen';

export const ManageScreen = () => <Screen title="Manage" />;
