import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { ProductReference } from '../domain/catalog';
import { seedListing } from '../queries/cachedListings';

export function useOpenProduct(): (reference: ProductReference) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return useCallback(
    (reference) => {
      seedListing(queryClient, reference);
      navigation.navigate('Product', reference);
    },
    [navigation, queryClient],
  );
}
