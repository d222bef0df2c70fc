import { Screen } from '../../components/Screen';

export const ProductsScreen = () => <Screen title="Products" />;
