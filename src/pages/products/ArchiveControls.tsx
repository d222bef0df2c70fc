import ArchiveBox from 'iconsax-react-nativejs/dist/esm/ArchiveBox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useFeedback } from '../../hooks/useFeedback';
import { useSetProductArchived, type Product } from '../../services/products';

export function RestoreControls({ product }: { product: Product }) {
  const { t } = useTranslation('products');
  const { showSuccess, showError } = useFeedback();
  const setArchived = useSetProductArchived(product.id);
  const restore = () =>
    setArchived.mutateAsync(false).then(() => showSuccess(t('archive.restored')), showError);

  return (
    <>
      <Notice icon={ArchiveBox} message={t('archive.notice')} />
      <Button variant="surface" label={t('archive.restore')} write onPress={restore} />
    </>
  );
}

export function ArchiveControls({ product }: { product: Product }) {
  const { t } = useTranslation('products');
  const setArchived = useSetProductArchived(product.id);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {product.onTap && <Notice tone="neutral" message={t('archive.onTap')} />}
      {!product.onTap && !product.archived && (
        <Button
          variant="dangerSoft"
          icon={ArchiveBox}
          label={t('archive.action')}
          write
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('archive.title', { name: product.name })}
        message={t('archive.message')}
        confirmLabel={t('archive.confirm')}
        onConfirm={() => setArchived.mutateAsync(true)}
        successMessage={t('archive.done')}
        destructive
      />
    </>
  );
}
