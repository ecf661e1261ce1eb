import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { Unsubscribe } from '../domain/observable';
import type { CompletedTip, TipBilling, TipResult } from '../domain/services';
import { TIP_PRODUCTS } from '../domain/tips';

interface PurchaseRequest {
  productId: string;
  resolve: (result: TipResult) => void;
}

function getFailureResult(error: unknown): TipResult {
  const code = (error as { code?: ErrorCode } | null)?.code;
  if (code === ErrorCode.UserCancelled) return { status: 'cancelled' };
  if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) {
    return { status: 'pending' };
  }
  return { status: 'unavailable' };
}

function isCompletedTip({ productId, purchaseState }: Purchase): boolean {
  return purchaseState === 'purchased' && TIP_PRODUCTS.some(({ id }) => id === productId);
}

/** Tips through the App Store or Google Play. Construction calls nothing in the billing library. */
export class StoreTipBilling implements TipBilling {
  private readonly deferredTipListeners = new Set<(tip: CompletedTip) => void>();
  private readonly reportedTransactionIds = new Set<string>();
  private activeRequest: PurchaseRequest | null = null;
  private hasStoreListeners = false;

  readonly purchase = async (productId: string): Promise<TipResult> => {
    try {
      if (!(await this.connectToStore())) return { status: 'unavailable' };
      const products = await fetchProducts({ skus: [productId], type: 'in-app' });
      if (!products?.length) return { status: 'unavailable' };
      return await this.awaitPurchaseResult(productId);
    } catch {
      return { status: 'unavailable' };
    }
  };

  readonly subscribeToDeferredTips = (onTip: (tip: CompletedTip) => void): Unsubscribe => {
    this.deferredTipListeners.add(onTip);
    void this.recoverUnfinishedPurchases();
    return () => this.deferredTipListeners.delete(onTip);
  };

  /** `initConnection` is idempotent, and restores a connection that the store has dropped. */
  private connectToStore(): Promise<boolean> {
    if (!this.hasStoreListeners) {
      purchaseUpdatedListener((purchase) => this.handlePurchaseUpdate(purchase));
      purchaseErrorListener((error) => this.handlePurchaseError(error));
      this.hasStoreListeners = true;
    }
    return initConnection();
  }

  /**
   * The first event or rejection is the result. The resolved value is not: Android resolves a
   * canceled request too.
   */
  private awaitPurchaseResult(productId: string): Promise<TipResult> {
    this.settleRequest({ status: 'cancelled' });
    return new Promise((resolve) => {
      const request = { productId, resolve };
      this.activeRequest = request;
      requestPurchase({
        type: 'in-app',
        request: { apple: { sku: productId }, google: { skus: [productId] } },
      }).catch((error: unknown) => {
        if (this.activeRequest === request) this.handlePurchaseError(error);
      });
    });
  }

  private settleRequest(result: TipResult): void {
    this.activeRequest?.resolve(result);
    this.activeRequest = null;
  }

  private handlePurchaseError(error: unknown): void {
    this.settleRequest(getFailureResult(error));
  }

  private handlePurchaseUpdate(purchase: Purchase): void {
    const isNew = !this.reportedTransactionIds.has(purchase.id);
    if (!isNew || purchase.productId !== this.activeRequest?.productId) {
      this.reportDeferredTip(purchase);
    } else if (purchase.purchaseState === 'purchased') {
      const { productId, id: transactionId } = purchase;
      this.settleRequest({ status: 'purchased', productId, transactionId });
      this.finishPurchase(purchase);
    } else {
      this.settleRequest({ status: 'pending' });
    }
  }

  /** Without a listener the purchase stays unfinished, and the next subscription recovers it. */
  private reportDeferredTip(purchase: Purchase): void {
    if (!isCompletedTip(purchase) || this.deferredTipListeners.size === 0) return;
    if (!this.reportedTransactionIds.has(purchase.id)) {
      const tip = { productId: purchase.productId, transactionId: purchase.id };
      this.deferredTipListeners.forEach((onTip) => onTip(tip));
    }
    this.finishPurchase(purchase);
  }

  /** If finishing fails, the store keeps the purchase, and the next subscription recovers it. */
  private finishPurchase(purchase: Purchase): void {
    this.reportedTransactionIds.add(purchase.id);
    // Without isConsumable, Android refuses a second tip of the same product.
    finishTransaction({ purchase, isConsumable: true }).catch(() => undefined);
  }

  private async recoverUnfinishedPurchases(): Promise<void> {
    try {
      if (!(await this.connectToStore())) return;
      const purchases: Purchase[] =
        Platform.OS === 'ios' ? await getPendingTransactionsIOS() : await getAvailablePurchases();
      purchases.forEach((purchase) => this.reportDeferredTip(purchase));
    } catch {
      // Billing is unavailable. The store keeps unfinished purchases for the next subscription.
    }
  }
}
