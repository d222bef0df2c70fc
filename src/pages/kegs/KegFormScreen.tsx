import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';

import { FormScreen } from '../../components/form/FormScreen';
import { IconSquare } from '../../components/IconSquare';
import { KegIcon } from '../../components/keg/KegIcon';
import { NewKegFields, newKegRules, NoProductsState } from '../../components/keg/NewKegFields';
import { Screen } from '../../components/Screen';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { SkeletonCard } from '../../components/states/Skeleton';
import { Surface } from '../../components/Surface';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import { useMembership } from '../../hooks/useMembership';
import { useCreateKeg } from '../../services/kegs';
import { createActiveProductsQuery } from '../../services/products';

const schema = object(newKegRules);

export function KegFormScreen() {
  const { t } = useTranslation('kegs');
  const { venue } = useMembership();
  const navigation = useAppNavigation();
  const query = useQuery(createActiveProductsQuery(venue.id));
  const createKeg = useCreateKeg(venue.id);
  const form = useForm({
    initialValues: { productId: '', sizeMl: '50' },
    schema,
    onSubmit: (values) => createKeg.mutateAsync(values),
    successMessage: t('form.created'),
    onSuccess: (keg) => navigation.replace('KegDetail', { kegId: keg.id }),
  });

  if (!query.data?.length) {
    return (
      <Screen title={t('form.title')}>
        <QueryBoundary query={query} skeleton={<SkeletonCard height={380} />}>
          {() => <NoProductsState />}
        </QueryBoundary>
      </Screen>
    );
  }
  const product = query.data.find(({ id }) => id === form.values.productId);

  return (
    <FormScreen title={t('form.title')} form={form} submitLabel={t('add')}>
      <Surface>
        <View className="items-center py-1">
          <IconSquare tone="neutral" size={108}>
            <KegIcon size={80} color={product?.color} fillLevel={product ? 1 : 0} />
          </IconSquare>
        </View>
        <NewKegFields form={form} products={query.data} />
      </Surface>
    </FormScreen>
  );
}
