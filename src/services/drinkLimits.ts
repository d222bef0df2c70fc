import { useMutation } from '@tanstack/react-query';

import { request } from '../api/request';

export const useExtendDrinkLimit = (cardId: string) =>
  useMutation({
    mutationFn: (drinkCount: number) =>
      request('post', '/cards/{card_id}/drink-limit-extensions', {
        path: { card_id: cardId },
        body: { drinkCount },
      }),
  });
