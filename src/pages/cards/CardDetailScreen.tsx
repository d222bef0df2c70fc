import { Screen } from '../../components/Screen';

export const CardDetailScreen = () => <Screen title="CardDetail" />;
