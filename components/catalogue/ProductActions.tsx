import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useIsOffline } from '@/hooks/useAppStore';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { useWriteAction } from '@/hooks/useWriteAction';
import {
  useDeleteProductMutation,
  useUpdateProductMutation,
  type ProductResponse,
} from '@/services/api/generated';
import { goBack } from '@/utils/navigation';

/** The coach's actions on one product. */
export function ProductActions({ product }: { product: ProductResponse }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const [updateProduct] = useUpdateProductMutation();
  const [deleteProduct] = useDeleteProductMutation();
  const productId = product.id;
  const isPublished = product.status === 'published';
  const nextStatus = isPublished ? 'archived' : 'published';

  const [changeStatus, isChangingStatus] = useWriteAction(async () => {
    await updateProduct({ productId, updateProductRequest: { status: nextStatus } }).unwrap();
    showToast(t(`shop.catalogue.saved.${nextStatus}`));
  });

  const [confirmDeletion, isDeleting] = useWriteAction(async () => {
    const isConfirmed = await confirm({
      title: t('shop.catalogue.deleteQuestion', { name: product.name }),
      message: t('shop.catalogue.deleteConsequence'),
      confirmLabel: t('shop.catalogue.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteProduct({ productId }).unwrap();
    showToast(t('shop.catalogue.deleted'));
    goBack();
  });

  const isDisabled = isOffline || isChangingStatus || isDeleting;
  return (
    <RowGroup>
      <ListRow
        icon={isPublished ? 'archive' : 'upload'}
        title={t(isPublished ? 'shop.catalogue.archive' : 'shop.catalogue.publish')}
        subtitle={t(isPublished ? 'shop.catalogue.archiveHint' : 'shop.catalogue.publishHint')}
        isDisabled={isDisabled}
        onPress={changeStatus}
      />
      {!product.hasPurchases && (
        <ListRow
          icon="trash-2"
          tone="danger"
          title={t('shop.catalogue.delete')}
          isDisabled={isDisabled}
          onPress={confirmDeletion}
        />
      )}
    </RowGroup>
  );
}
