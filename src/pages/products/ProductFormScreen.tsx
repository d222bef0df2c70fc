import { Screen } from '../../components/Screen';

export const ProductFormScreen = () => <Screen title="ProductForm" />;
