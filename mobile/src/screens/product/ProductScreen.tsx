import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { RequestFailedView } from '../../components/RequestFailedView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { expandSnapshot } from '../../domain/snapshot';
import { useLocale } from '../../i18n/useLocale';
import type { RootStackParamList } from '../../navigation/routes';
import { useListing } from '../../queries/useListing';
import { NotFoundError } from '../../services/catalogApi';
import { findSnapshot } from '../../state/snapshots';
import { useUserData } from '../../state/userData';
import { NotFoundView } from './NotFoundView';
import { ProductDetail } from './ProductDetail';
import { ProductSkeleton } from './ProductSkeleton';

type ProductScreenProps = NativeStackScreenProps<RootStackParamList, 'Product'>;

export function ProductScreen({ route: { params: reference } }: ProductScreenProps): ReactElement {
  const { t } = useLocale();
  const userData = useUserData();
  const query = useListing(reference);
  const { data, dataUpdatedAt, error } = query;
  const isNotFound = error instanceof NotFoundError;

  const received = useMemo(() => {
    if (data) return { listing: data, receivedAt: dataUpdatedAt };
    const snapshot = findSnapshot(userData, reference);
    return snapshot && expandSnapshot(snapshot);
  }, [data, dataUpdatedAt, userData, reference]);

  if (received && !isNotFound) return <ProductDetail received={received} query={query} />;

  function renderState(): ReactElement {
    if (isNotFound) return <NotFoundView reference={reference} />;
    if (!error) return <ProductSkeleton />;

    const isInHistory = 'barcode' in reference && userData.scans.getState().has(reference.barcode);
    return <RequestFailedView note={isInHistory ? t('product.scanKept') : undefined} />;
  }

  return (
    <Screen>
      <StackHeader />
      <ScrollBody>{renderState()}</ScrollBody>
    </Screen>
  );
}
