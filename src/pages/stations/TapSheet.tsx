import { useMutation, useQueryClient } from '@tanstack/react-query';
import Repeat from 'iconsax-react-nativejs/dist/esm/Repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useMembership';
import { createKegStockQuery } from '../../services/kegs';
import { createActiveProductsQuery } from '../../services/products';
import type { Tap } from '../../services/stations';
import { ReplaceKegSheet, type ReplacementSnapshot } from './ReplaceKegSheet';
import { TapControls } from './TapControls';

interface TapSheetProps {
  /** The sheet is open while there is one. */
  tap: Tap | undefined;
  onClose: () => void;
}

/** Loads the venue's current stock and products for one replacement. */
function useReplacementSnapshot() {
  const { venue } = useMembership();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { skipInvalidation: true },
    async mutationFn(tap: Tap): Promise<ReplacementSnapshot> {
      const [kegs, products] = await Promise.all([
        queryClient.fetchQuery(createKegStockQuery(venue.id)),
        queryClient.fetchQuery(createActiveProductsQuery(venue.id)),
      ]);
      const stock = kegs.filter((keg) => products.some(({ id }) => id === keg.productId));
      return { tap, stock, products };
    },
  });
}

export function TapSheet({ tap, onClose }: TapSheetProps) {
  const { t } = useTranslation(['stations', 'kegs']);
  const navigation = useAppNavigation();
  const snapshot = useReplacementSnapshot();
  const [isReplacing, setIsReplacing] = useState(false);

  function openKeg(kegId: string) {
    onClose();
    navigation.navigate('KegDetail', { kegId }, { pop: true });
  }

  function openReplacement() {
    onClose();
    setIsReplacing(true);
  }

  return (
    <>
      <Sheet
        visible={tap !== undefined}
        onClose={onClose}
        title={t('kegs:tapNumber', { number: tap?.number })}
        footer={
          <>
            {snapshot.error && <Notice tone="danger" message={getErrorMessage(snapshot.error)} />}
            <Button
              icon={Repeat}
              label={t(tap?.keg ? 'replace.action' : 'replace.connect')}
              write
              loading={snapshot.isPending}
              onPress={() => tap && snapshot.mutate(tap, { onSuccess: openReplacement })}
            />
          </>
        }
      >
        {tap && <TapControls tap={tap} onOpenKeg={openKeg} />}
      </Sheet>
      {snapshot.data && (
        <ReplaceKegSheet
          {...snapshot.data}
          visible={isReplacing}
          onClose={() => setIsReplacing(false)}
        />
      )}
    </>
  );
}
